import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { BandId } from './bandThemes';
import type { PlayPosition } from './playPosition';

export type RouteParams = {
  Home: undefined;
  SectionList: { bandId: BandId; isCelebrating?: boolean };
  CardPlay: PlayPosition;
  Locked: PlayPosition;
  Break: PlayPosition;
  Album: undefined;
  Gate: { target: 'Settings' | 'Purchase' };
  Settings: undefined;
  ProgressReport: undefined;
  VoiceRecorder: undefined;
  Purchase: undefined;
  Privacy: undefined;
};

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

export type AppNavigation = NativeStackNavigationProp<RouteParams>;
