import { explainRefusal } from '@ttt/core/refusals';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface FailedNoticeProps {
  refusal: string | undefined;
  onRetry: () => void;
  onLongPress: () => void;
}

export function FailedNotice({ refusal, onRetry, onLongPress }: FailedNoticeProps) {
  return (
    <Touchable feedback="fade" onPress={onRetry} onLongPress={onLongPress} style={styles.notice}>
      <View style={styles.line}>
        <Icon icon={CircleAlert} color="danger" size={14} />
        <Text variant="caption" weight="semibold" color="danger">
          Failed – tap to retry
        </Text>
      </View>
      <Text variant="caption" color="muted">
        {explainRefusal(refusal)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: size.touch, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
