import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { createStyles, space } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Says that the row opens another screen. */
  chevron?: boolean;
  danger?: boolean;
  divided?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  chevron,
  danger,
  divided = true,
  ...touch
}: ListRowProps) {
  const styles = useStyles();
  const style = [styles.row, divided && styles.divided];
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={danger ? 'danger' : 'muted'} />}
      <View style={styles.words}>
        <Text color={danger ? 'danger' : 'text'} weight="medium" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {chevron && <Icon icon={ChevronRight} size={18} />}
    </>
  );
  if (!touch.onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable style={style} {...touch}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
  },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.line },
  words: { flex: 1 },
}));
