import type { Block } from '@ttt/core/formatting/blocks';
import type { Message } from '@ttt/core/messages/tables';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { createStyles, monospace, radius, space, type ColorName } from '../../ui/theme';
import { RunText } from './RunText';
import { useBlocks } from './useBlocks';

interface FormattedTextProps {
  message: Message;
  color: ColorName;
  /** Text to go on the end of the last line. */
  suffix: ReactNode;
}

export function FormattedText({ suffix, ...props }: FormattedTextProps) {
  const blocks = useBlocks(props.message.body);
  return blocks.map((block, place) => (
    <BlockView
      key={place}
      block={block}
      suffix={place === blocks.length - 1 && suffix}
      {...props}
    />
  ));
}

function BlockView({ block, message, color, suffix }: FormattedTextProps & { block: Block }) {
  const styles = useStyles();
  const { kind, runs, marker, depth = 0, rightToLeft } = block;
  const words = (
    <Text
      color={kind === 'quote' ? 'muted' : color}
      style={[
        kind !== 'text' && styles.fill,
        kind === 'code' && styles.code,
        rightToLeft && styles.rightToLeft,
      ]}
    >
      {/* An empty line would have no height. */}
      {runs.length === 0 && ' '}
      {runs.map((run, place) => (
        <RunText key={place} run={run} message={message} />
      ))}
      {suffix}
    </Text>
  );
  if (kind === 'text') return words;
  return (
    <View style={[styles.row, rightToLeft && styles.reversed]}>
      {kind === 'quote' && <View style={styles.bar} />}
      {depth > 0 && <View style={{ width: depth * space.md }} />}
      {marker && (
        <Text
          color="muted"
          centered
          style={[styles.marker, rightToLeft && styles.rightToLeftMarker]}
        >
          {marker}
        </Text>
      )}
      {words}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.sm, marginVertical: 2 },
  reversed: { flexDirection: 'row-reverse' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  rightToLeftMarker: { writingDirection: 'rtl' },
  fill: { flex: 1 },
  bar: { width: 3, borderRadius: radius.full, backgroundColor: colors.outline },
  marker: { minWidth: space.lg },
  code: {
    ...monospace,
    padding: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.neutralTint,
  },
}));
