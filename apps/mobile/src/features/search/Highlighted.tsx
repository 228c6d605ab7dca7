import { highlights } from '@ttt/core/search/highlight';
import { Fragment } from 'react';
import { Text } from 'react-native';
import { createStyles } from '../../ui/theme';

/** Goes inside a `Text`, whose size it keeps. */
export function Highlighted({ text, terms }: { text: string; terms: string[] }) {
  const styles = useStyles();
  const spans = highlights(text, terms);
  return (
    <>
      {spans.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(spans[index - 1]?.end ?? 0, start)}
          <Text testID="highlight" style={styles.match}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(spans.at(-1)?.end ?? 0)}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  match: { color: colors.accent, backgroundColor: colors.accentTint, fontWeight: '600' },
}));
