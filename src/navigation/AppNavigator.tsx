import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { RouteParams } from '../config/routes';
import { useAppStateListener } from '../hooks/useAppStateListener';
import { AlbumScreen } from '../screens/AlbumScreen';
import { BreakScreen } from '../screens/BreakScreen';
import { CardPlayScreen } from '../screens/CardPlayScreen';
import { GateScreen } from '../screens/GateScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { LockedScreen } from '../screens/LockedScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ProgressReportScreen } from '../screens/ProgressReportScreen';
import { PurchaseScreen } from '../screens/PurchaseScreen';
import { SectionListScreen } from '../screens/SectionListScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { VoiceRecorderScreen } from '../screens/VoiceRecorderScreen';
import { useAppRuntime } from '../state/appRuntimeContext';

const Stack = createNativeStackNavigator<RouteParams>();

/** The gate's targets. Every parent screen is one of them or is stacked above one. */
const GATE_TARGETS: string[] = ['Settings', 'Purchase'] satisfies RouteParams['Gate']['target'][];

export function AppNavigator(): ReactElement {
  const { parentSession } = useAppRuntime();
  const navigation = useNavigationContainerRef<RouteParams>();
  const isMotionReduced = useReducedMotion();

  function closeParentScreens(): void {
    const routes = navigation.getRootState()?.routes ?? [];
    const firstParentIndex = routes.findIndex(route => GATE_TARGETS.includes(route.name));
    if (firstParentIndex >= 0) {
      navigation.dispatch(StackActions.pop(routes.length - firstParentIndex));
    }
  }

  useAppStateListener(appState => {
    if (parentSession.trackAppState(appState) === 'expired') {
      closeParentScreens();
    }
  });

  return (
    <NavigationContainer ref={navigation} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {/* The iOS back swipe is off for children, because it competes with the swipe between cards. */}
        <Stack.Group
          screenOptions={{ animation: 'fade', animationDuration: 200, gestureEnabled: false }}
        >
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="SectionList" component={SectionListScreen} />
          <Stack.Screen name="CardPlay" component={CardPlayScreen} />
          <Stack.Screen name="Locked" component={LockedScreen} />
          <Stack.Screen name="Break" component={BreakScreen} />
          <Stack.Screen name="Album" component={AlbumScreen} />
        </Stack.Group>
        <Stack.Group
          screenOptions={{
            animation: isMotionReduced ? 'fade' : 'default',
            animationTypeForReplace: 'push',
          }}
        >
          <Stack.Screen name="Gate" component={GateScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="ProgressReport" component={ProgressReportScreen} />
          <Stack.Screen name="VoiceRecorder" component={VoiceRecorderScreen} />
          <Stack.Screen name="Purchase" component={PurchaseScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
