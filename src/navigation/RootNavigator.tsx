import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext } from 'react';

import { ColorSchemeContext } from '../hooks/useTheme';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { VenueDetailScreen } from '../screens/venues/VenueDetailScreen';
import { MeterEntryScreen } from '../screens/visit/MeterEntryScreen';
import { ReceiptScreen } from '../screens/visit/ReceiptScreen';
import { TotalCountScreen } from '../screens/visit/TotalCountScreen';
import { VisitScreen } from '../screens/visit/VisitScreen';
import { COLORS_BY_SCHEME, type ColorScheme } from '../theme';
import { TabNavigator } from './TabNavigator';
import type { RootParamList } from './types';

const Stack = createNativeStackNavigator<RootParamList>();

const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, ...COLORS_BY_SCHEME.dark } },
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, ...COLORS_BY_SCHEME.light } },
};

export function RootNavigator() {
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[useContext(ColorSchemeContext)]}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="VenueDetail" component={VenueDetailScreen} />
          <Stack.Screen name="Visit" component={VisitScreen} />
          <Stack.Screen name="MeterEntry" component={MeterEntryScreen} />
          <Stack.Screen name="TotalCount" component={TotalCountScreen} />
          <Stack.Screen name="Receipt" component={ReceiptScreen} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{ presentation: 'fullScreenModal', animation: 'fade' }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
