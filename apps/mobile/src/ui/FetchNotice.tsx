import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { InlineAction } from './InlineAction';
import { Text } from './Text';
import { size, space, useColors } from './theme';

interface FetchNoticeProps {
  /** What is on its way, in lower case: "earlier messages". */
  what: string;
  failed: boolean;
  onRetry: () => void;
}

/** Stands at the end of a list, in the place of its next page. */
export function FetchNotice({ what, failed, onRetry }: FetchNoticeProps) {
  const colors = useColors();
  return (
    <View style={styles.notice}>
      {failed ? (
        <>
          <Text variant="caption" color="muted" style={styles.words}>
            Could not load {what}.
          </Text>
          <InlineAction label="Retry" color="accent" onPress={onRetry} />
        </>
      ) : (
        <ActivityIndicator aria-label={`Loading ${what}`} color={colors.muted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
  },
  words: { flexShrink: 1 },
});
