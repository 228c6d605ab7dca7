import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActivityScreen } from '../features/activity/ActivityScreen';
import { useActivityBadge } from '../features/activity/useActivityBadge';
import { useFormattingAhead } from '../features/formatting/useBlocks';
import { RemindersScreen } from '../features/reminders/RemindersScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { TeamScreen } from '../features/team/TeamScreen';
import { InboxScreen } from '../features/threads/InboxScreen';
import { Icon } from '../ui/Icon';
import { ShownContext, usePane, useShown } from '../ui/pane';
import { useColors } from '../ui/theme';
import type { TabRoutes } from './routes';
import { sceneStyles } from './scene-styles';
import { showTab } from './show-tab';
import { tabIcons } from './tab-icons';

const Tab = createBottomTabNavigator<TabRoutes>();
const inBrowser = Platform.OS === 'web';

/** A tab mounts on its first visit. On a wide screen the sidebar stands in for the bar. */
export function Tabs() {
  const stack = useNavigation();
  const colors = useColors();
  const badge = useActivityBadge();
  const insets = useSafeAreaInsets();
  const { wide } = usePane();
  useFormattingAhead();
  return (
    <Tab.Navigator
      // In a browser the stack keeps the history, that of the tabs too.
      backBehavior={inBrowser ? 'none' : 'firstRoute'}
      screenListeners={({ route }) => ({
        tabPress(event) {
          if (!inBrowser) return;
          event.preventDefault();
          stack.dispatch(showTab(route.name));
        },
      })}
      screenLayout={inTabPane}
      tabBar={wide ? noBar : phoneBar}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarIcon: iconOf(route.name),
        tabBarInactiveTintColor: colors.muted,
        // Five labels cannot grow side by side. On iOS a held tab shows its label large.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: 'System', fontSize: 11, lineHeight: 14, fontWeight: '500' },
        tabBarStyle: { height: 56 + insets.bottom, elevation: 0 },
      })}
    >
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="Team" component={TeamScreen} />
      <Tab.Screen name="Activity" component={ActivityScreen} options={badge} />
      <Tab.Screen name="Reminders" component={RemindersScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
    </Tab.Navigator>
  );
}

const phoneBar = (bar: BottomTabBarProps) => <BottomTabBar {...bar} />;
const noBar = ({ insets }: BottomTabBarProps) => <View style={{ height: insets.bottom }} />;

function iconOf(name: keyof TabRoutes) {
  return ({ focused }: { focused: boolean }) => (
    <Icon icon={tabIcons[name]} color={focused ? 'accent' : 'muted'} size={23} />
  );
}

function inTabPane({ route, children }: { route: { key: string }; children: ReactNode }) {
  return <TabPane routeKey={route.key}>{children}</TabPane>;
}

function TabPane({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  const current = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  const shown = useShown() && current;
  // The library only stacks the other tabs behind this one, where the Tab key would find them.
  const hidden = inBrowser && !current;
  return (
    <View style={[styles.fill, sceneStyles.scene, hidden && sceneStyles.covered]}>
      <ShownContext value={shown}>{children}</ShownContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
