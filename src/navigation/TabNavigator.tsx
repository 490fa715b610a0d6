import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TabParamList } from './types';
import { Icon } from '../components/ui/Icon';
import { useQuery } from '../hooks/useQuery';
import { useColors } from '../hooks/useTheme';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { VenuesScreen } from '../screens/venues/VenuesScreen';
import { VisitsScreen } from '../screens/visits/VisitsScreen';
import { countPendingRecords } from '../services/sync/overview';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS = { visits: 'clipboard', venues: 'storefront', sync: 'sync', settings: 'settings' } as const;

export function TabNavigator() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const pendingCount = useQuery(countPendingRecords);
  const pendingBadge = pendingCount > 0 && {
    tabBarBadge: pendingCount,
    tabBarAccessibilityLabel: `${t('common.tabs.sync')}, ${t('sync.pendingCount', { count: pendingCount })}`,
  };

  function getTabOptions(tab: keyof typeof TAB_ICONS): BottomTabNavigationOptions {
    const icon = TAB_ICONS[tab];
    return {
      title: t(`common.tabs.${tab}`),
      tabBarAccessibilityLabel: t(`common.tabs.${tab}`),
      tabBarIcon: ({ focused }) => (
        <Icon name={focused ? icon : `${icon}-outline`} tone={focused ? 'primary' : 'secondary'} size={25} />
      ),
    };
  }

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelStyle: { fontFamily: 'System', fontSize: 11, lineHeight: 14, fontWeight: '600' },
        tabBarBadgeStyle: {
          backgroundColor: colors.warning,
          color: colors.onPrimary,
          fontFamily: 'System',
          fontSize: 11,
          fontWeight: '700',
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.background,
          borderTopWidth: 1,
          elevation: 0,
        },
      }}
    >
      <Tab.Screen name="Visits" component={VisitsScreen} options={getTabOptions('visits')} />
      <Tab.Screen name="Venues" component={VenuesScreen} options={getTabOptions('venues')} />
      <Tab.Screen
        name="Sync"
        component={SyncScreen}
        options={{ ...getTabOptions('sync'), ...pendingBadge }}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} options={getTabOptions('settings')} />
    </Tab.Navigator>
  );
}
