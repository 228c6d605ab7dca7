import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AtSign from 'lucide-react-native/icons/at-sign';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActivityScreen } from '../features/activity/ActivityScreen';
import { useActivityBadge } from '../features/activity/useActivityBadge';
import { RemindersScreen } from '../features/reminders/RemindersScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { TeamScreen } from '../features/team/TeamScreen';
import { InboxScreen } from '../features/threads/InboxScreen';
import { Icon, type Glyph } from '../ui/Icon';
import { size, useColors } from '../ui/theme';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

/** A tab mounts on its first visit. */
export function Tabs() {
  const colors = useColors();
  const badge = useActivityBadge();
  const insets = useSafeAreaInsets();
  const margin = Math.max(
    (useWindowDimensions().width - size.content) / 2,
    insets.left,
    insets.right,
  );
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: 'System', fontSize: 11, lineHeight: 14, fontWeight: '500' },
        tabBarStyle: { height: 56 + insets.bottom, paddingHorizontal: margin, elevation: 0 },
      }}
    >
      <Tab.Screen name="Inbox" component={InboxScreen} options={withIcon(Inbox)} />
      <Tab.Screen name="Team" component={TeamScreen} options={withIcon(Users)} />
      <Tab.Screen
        name="Activity"
        component={ActivityScreen}
        options={{ ...withIcon(AtSign), ...badge }}
      />
      <Tab.Screen name="Reminders" component={RemindersScreen} options={withIcon(AlarmClock)} />
      <Tab.Screen name="Search" component={SearchScreen} options={withIcon(Search)} />
    </Tab.Navigator>
  );
}

function withIcon(icon: Glyph) {
  return {
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon icon={icon} color={focused ? 'accent' : 'muted'} size={23} />
    ),
  };
}
