import { editDraftKey } from '@ttt/core/drafts/drafts';
import { body } from '@ttt/core/messages/mutations';
import type { Message } from '@ttt/core/messages/tables';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { useDraft } from './useDraft';

interface EditSheetProps {
  message: Message;
  /** Gives whether it was saved. If not, the sheet stays open. */
  onSave: (text: string) => Promise<boolean>;
  onClose: () => void;
}

/** Closing it keeps the text for next time. Only Save and Discard let it go. */
export function EditSheet({ message, onSave, onClose }: EditSheetProps) {
  const draft = useDraft(editDraftKey(message.id), message.body);
  const { data: text, error } = body.safeParse(draft.text);

  function finish() {
    draft.write(message.body);
    onClose();
  }

  async function save() {
    if (text !== undefined && (text === message.body || (await onSave(text)))) finish();
  }

  return (
    <Sheet title="Edit message" onClose={onClose}>
      <TextField
        label="Message"
        multiline
        autoFocus
        value={draft.text}
        onChangeText={draft.write}
        error={error?.issues[0]?.message}
      />
      <Button label="Save" onPress={save} />
      <Button label="Discard changes" variant="plain" onPress={finish} />
    </Sheet>
  );
}
