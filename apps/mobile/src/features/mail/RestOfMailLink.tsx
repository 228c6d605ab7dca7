import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export const SHOW_REST_OF_MAIL = 'Show the rest of the mail';

/** Under a message whose mail had more in it that may be meant to be read. */
export function RestOfMailLink(touch: { onPress: () => void; onLongPress?: () => void }) {
  return (
    <Touchable feedback="fade" style={styles.link} {...touch}>
      <Icon icon={Mail} color="muted" size={14} />
      <Text variant="caption" weight="medium" color="muted" style={styles.words}>
        {SHOW_REST_OF_MAIL}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: size.touch,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  words: { flexShrink: 1 },
});
