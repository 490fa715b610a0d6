import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
import { countRejectedVisits } from '../services/visit/history';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS = { visits: 'clipboard', venues: 'storefront', sync: 'sync', settings: 'settings' } as const;
const TAB_BADGES = {
  visits: { labelKey: 'visits.rejectedCount', tone: 'danger' },
  sync: { labelKey: 'sync.pendingCount', tone: 'warning' },
} as const;

export function TabNavigator() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const pendingCount = useQuery(countPendingRecords);
  const rejectedCount = useQuery(countRejectedVisits);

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

  function getBadgeOptions(tab: keyof typeof TAB_BADGES, count: number): BottomTabNavigationOptions {
    if (count === 0) return {};
    const { labelKey, tone } = TAB_BADGES[tab];
    return {
      tabBarBadge: count,
      tabBarBadgeStyle: [styles.badge, { backgroundColor: colors[tone], color: colors.onPrimary }],
      tabBarAccessibilityLabel: `${t(`common.tabs.${tab}`)}, ${t(labelKey, { count })}`,
    };
  }

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelStyle: { fontFamily: 'System', fontSize: 11, lineHeight: 14, fontWeight: '600' },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.background,
          borderTopWidth: 1,
          elevation: 0,
        },
      }}
    >
      <Tab.Screen
        name="Visits"
        component={VisitsScreen}
        options={{ ...getTabOptions('visits'), ...getBadgeOptions('visits', rejectedCount) }}
      />
      <Tab.Screen name="Venues" component={VenuesScreen} options={getTabOptions('venues')} />
      <Tab.Screen
        name="Sync"
        component={SyncScreen}
        options={{ ...getTabOptions('sync'), ...getBadgeOptions('sync', pendingCount) }}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} options={getTabOptions('settings')} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  badge: { fontFamily: 'System', fontSize: 11, fontWeight: '700' },
});
