import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { copyText } from '../../platform/clipboard';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createStyles, radius, space } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { attempt } from './attempt';
import type { Refused } from './refused';
import { StatusBanner } from './StatusBanner';
import { useClient } from './useClient';
import { useUnsent } from './useUnsent';

export function UnsentScreen({ navigation }: ScreenProps<'Unsent'>) {
  const unsent = useUnsent();
  return (
    <Screen>
      <Header title="Unsent" onBack={() => navigation.goBack()} />
      <StatusBanner />
      {unsent.length === 0 ? (
        <EmptyState
          icon={CircleCheck}
          title="Nothing unsent"
          message="If the server refuses something that you wrote, it is kept here."
        />
      ) : (
        <ScrollView>
          {unsent.map((refused) => (
            <UnsentText key={refused.id} {...refused} />
          ))}
        </ScrollView>
      )}
    </Screen>
  );
}

function UnsentText({ id, reason, subject, text = '' }: Refused) {
  const styles = useStyles();
  const client = useClient();
  const [discarding, setDiscarding] = useState(false);

  async function copy() {
    const copied = await copyText(text).catch(() => false);
    showToast(copied ? 'Copied' : 'Select the text to copy it.');
  }

  return (
    <View style={styles.item}>
      {subject ? <Text weight="semibold">{subject}</Text> : null}
      <Text selectable style={styles.text}>
        {text || 'A change or files, with no text'}
      </Text>
      <Text variant="caption" color="danger">
        {reason}
      </Text>
      <View style={styles.actions}>
        {text ? <Button label="Copy" variant="secondary" compact onPress={copy} /> : null}
        <Button
          label="Retry"
          variant="secondary"
          compact
          onPress={() => attempt(client.retry(id))}
        />
        <Button label="Discard" variant="secondary" compact onPress={() => setDiscarding(true)} />
      </View>
      {discarding && (
        <ConfirmDialog
          title={text ? 'Discard this text?' : 'Discard this change?'}
          message="It is not kept anywhere else."
          confirmLabel="Discard"
          danger
          onConfirm={() => attempt(client.discard(id))}
          onClose={() => setDiscarding(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  item: { gap: space.sm, padding: space.lg, borderBottomWidth: 1, borderBottomColor: colors.line },
  text: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.surface },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
