import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext } from 'react';

import { useAuthState } from '../hooks/useRuntime';
import { useSyncScheduler } from '../hooks/useSyncScheduler';
import { ColorSchemeContext } from '../hooks/useTheme';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { DayReportScreen } from '../screens/dayReport/DayReportScreen';
import { HandOverListScreen } from '../screens/dayReport/HandOverListScreen';
import { HandOverScreen } from '../screens/dayReport/HandOverScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { VenueDetailScreen } from '../screens/venues/VenueDetailScreen';
import { MeterEntryScreen } from '../screens/visit/MeterEntryScreen';
import { ReceiptScreen } from '../screens/visit/ReceiptScreen';
import { ScannerScreen } from '../screens/visit/ScannerScreen';
import { TotalCountScreen } from '../screens/visit/TotalCountScreen';
import { VisitEntryScreen } from '../screens/visit/VisitEntryScreen';
import { VisitScreen } from '../screens/visit/VisitScreen';
import { COLORS_BY_SCHEME, type ColorScheme } from '../theme';
import { TabNavigator } from './TabNavigator';
import type { RootParamList } from './types';

const Stack = createNativeStackNavigator<RootParamList>();

const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, ...COLORS_BY_SCHEME.dark } },
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, ...COLORS_BY_SCHEME.light } },
};

/** Each change of user mounts a new container on its first screen, so that no screen outlives its session. */
export function RootNavigator() {
  const userKey = useAuthState(({ session, guestMode }) => (guestMode ? 'guest' : session?.user.id));
  useSyncScheduler();

  return (
    <NavigationContainer key={userKey} theme={NAVIGATION_THEMES[useContext(ColorSchemeContext)]}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!userKey && <Stack.Screen name="SignIn" component={SignInScreen} />}
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="DayReport" component={DayReportScreen} />
        <Stack.Screen name="HandOver" component={HandOverScreen} />
        <Stack.Screen name="HandOverList" component={HandOverListScreen} />
        <Stack.Screen name="VenueDetail" component={VenueDetailScreen} />
        <Stack.Screen name="Visit" component={VisitScreen} />
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="MeterEntry" component={MeterEntryScreen} />
        <Stack.Screen name="TotalCount" component={TotalCountScreen} />
        <Stack.Screen name="Receipt" component={ReceiptScreen} />
        <Stack.Screen name="VisitEntry" component={VisitEntryScreen} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ presentation: 'fullScreenModal', animation: 'fade' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
