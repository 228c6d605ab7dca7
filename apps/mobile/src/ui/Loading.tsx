import { ActivityIndicator, View } from 'react-native';
import { createStyles, space, useColors } from './theme';

/** Fills the room of content that is on its way. */
export function Loading({ label = 'Loading' }: { label?: string }) {
  return (
    <View style={useStyles().frame}>
      <ActivityIndicator aria-label={label} color={useColors().muted} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.background,
  },
}));
