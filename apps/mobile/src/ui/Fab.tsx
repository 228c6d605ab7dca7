import Plus from 'lucide-react-native/icons/plus';
import { Icon } from './Icon';
import { createStyles, floating, space } from './theme';
import { Touchable } from './Touchable';

const SIDE = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FAB_CLEARANCE = SIDE + 2 * space.lg;

export function Fab({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={label} feedback="fade" onPress={onPress} style={useStyles().fab}>
      <Icon icon={Plus} color="onAccent" size={26} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  fab: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.accent,
    ...floating,
  },
}));
