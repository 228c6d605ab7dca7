import { unreadActivityCount } from '@ttt/core/activity/queries';
import { memo } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useQuery } from '../features/sync/useQuery';
import { useWorkspace } from '../features/workspaces/useWorkspace';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStyles, radius, space } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import type { TabRoutes } from './routes';
import { tabIcons, tabNames } from './tab-icons';

type TabName = keyof TabRoutes;

interface TabBarProps {
  current: string | undefined;
  /** Must keep its identity, or every tab renders again. */
  onShow: (name: TabName) => void;
}

/** The library's own bar draws each icon twice and animates as it mounts, which slows a start. */
export function TabBar({ current, onShow }: TabBarProps) {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const unread = useQuery(unreadActivityCount, useWorkspace().id);
  const clear = { paddingBottom: bottom, paddingHorizontal: Math.max(left, right) };
  return (
    <View role="tablist" style={[styles.bar, clear]}>
      {tabNames.map((name) => (
        <Tab
          key={name}
          name={name}
          selected={name === current}
          unread={name === 'Activity' ? unread : 0}
          onShow={onShow}
        />
      ))}
    </View>
  );
}

type TabProps = Pick<TabBarProps, 'onShow'> & { name: TabName; selected: boolean; unread: number };

const Tab = memo(function Tab({ name, selected, unread, onShow }: TabProps) {
  const styles = useStyles();
  const color = selected ? 'accent' : 'muted';
  return (
    <Touchable
      {...spokenTab(name, unread)}
      aria-selected={selected}
      // Five labels cannot grow side by side. On iOS a held tab shows its label large.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      feedback="fade"
      onPress={() => onShow(name)}
      style={styles.tab}
    >
      <Icon icon={tabIcons[name]} color={color} size={23} />
      {unread > 0 && (
        <Text allowFontScaling={false} color="onAccent" style={[styles.small, styles.count]}>
          {unread > 99 ? '99+' : unread}
        </Text>
      )}
      <Text allowFontScaling={false} color={color} style={styles.small}>
        {name}
      </Text>
    </Touchable>
  );
});

/** In a browser the name must be what the tab shows. VoiceOver has no role for a tab. */
function spokenTab(name: TabName, unread: number) {
  const label = unread > 0 ? `${name}, ${unread} unread` : name;
  const place = `${tabNames.indexOf(name) + 1} of ${tabNames.length}`;
  if (Platform.OS === 'ios') return { 'aria-label': `${label}, tab, ${place}` };
  return { role: 'tab', 'aria-label': Platform.OS === 'web' ? undefined : label } as const;
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line },
  tab: { flex: 1, height: 55, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  small: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  count: {
    position: 'absolute',
    top: 2,
    left: '50%',
    minWidth: 18,
    marginLeft: space.xs,
    paddingVertical: 2,
    paddingHorizontal: space.xs,
    overflow: 'hidden',
    textAlign: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
