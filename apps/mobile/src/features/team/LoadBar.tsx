import type { Teammate } from '@ttt/core/team/queries';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../../ui/theme';

interface LoadBarProps {
  teammate: Teammate;
  /** How many open threads fill the width. */
  scale: number;
}

/** Draws the counts that the row already gives in words. */
export function LoadBar({ teammate: { overdue, inProgress, resolved }, scale }: LoadBarProps) {
  const colors = useColors();
  const parts = [
    { flex: overdue, backgroundColor: colors.danger },
    { flex: inProgress - overdue, backgroundColor: colors.warning },
    { flex: resolved, backgroundColor: colors.success },
  ].filter(({ flex }) => flex > 0);
  if (parts.length === 0) return null;
  return (
    <View
      aria-hidden
      style={[styles.bar, { width: `${(100 * (inProgress + resolved)) / scale}%` }]}
    >
      {parts.map((part) => (
        <View key={part.backgroundColor} style={[styles.part, part]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, marginTop: space.sm },
  part: { height: 6, minWidth: 6, borderRadius: radius.full },
});
