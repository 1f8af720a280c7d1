import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { BandId } from './bandThemes';

/** A card that is being played, or that play resumes at. */
export interface PlayPosition {
  sectionId: string;
  cardIndex: number;
}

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
