import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ClientsScreen } from '@/features/clients/screens/ClientsScreen';
import { InvoicesScreen } from '@/features/invoices/screens/InvoicesScreen';
import { LibraryScreen } from '@/features/library/screens/LibraryScreen';
import { useQuoteSummary } from '@/features/quotes/queries';
import { QuotesScreen } from '@/features/quotes/screens/QuotesScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import type { TabParamList } from '@/navigation/routes';
import { TabBar } from '@/navigation/TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const unseenAnswerCount = useQuoteSummary().data?.unseenAnswerCount;

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Quotes" component={QuotesScreen} options={{ tabBarBadge: unseenAnswerCount }} />
      <Tab.Screen name="Invoices" component={InvoicesScreen} />
      <Tab.Screen name="Clients" component={ClientsScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
