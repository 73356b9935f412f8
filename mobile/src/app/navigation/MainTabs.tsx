import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { TabBar } from './TabBar';
import { ActivityScreen } from '../../features/activity/screens/ActivityScreen';
import { DebtorsScreen } from '../../features/debtors/screens/DebtorsScreen';
import { DebtsScreen } from '../../features/debts/screens/DebtsScreen';
import { HomeScreen } from '../../features/home/screens/HomeScreen';
import { SettingsScreen } from '../../features/settings/screens/SettingsScreen';
import type { TabParams } from '../../shared/navigation/routeParams';
import { RemainingInsets } from '../../shared/ui/layout/RemainingInsets';

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <RemainingInsets isBottomConsumed>{children}</RemainingInsets>
      )}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Debts" component={DebtsScreen} />
      <Tabs.Screen name="Debtors" component={DebtorsScreen} />
      <Tabs.Screen name="Activity" component={ActivityScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
