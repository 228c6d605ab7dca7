import { editDraftKey } from '@ttt/core/drafts/drafts';
import type { Written } from '@ttt/core/mentions/predict';
import { isSame, typedFrom, written } from '@ttt/core/mentions/typed';
import { body, optionalBody } from '@ttt/core/messages/mutations';
import { namesIn } from '@ttt/core/messages/names';
import type { Message } from '@ttt/core/messages/tables';
import { useRef } from 'react';
import type { TextInputInstance } from 'react-native';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { MentionList } from '../mentions/MentionList';
import { useMentions } from '../mentions/useMentions';
import { useAskToAdd } from '../participants/useAskToAdd';
import { useClient } from '../sync/useClient';
import { useDraft } from './useDraft';

interface EditSheetProps {
  message: Message;
  /** Gives whether it was saved. If not, the sheet stays open. */
  onSave: (text: Written) => Promise<boolean>;
  onClose: () => void;
}

/** Closing it keeps the text for next time. Only Save and Discard let it go. */
export function EditSheet({ message, onSave, onClose }: EditSheetProps) {
  const original = typedFrom(message, namesIn(useClient().view, message.workspace_id).nameOf);
  const { workspace_id, thread_id } = message;
  const draft = useDraft(editDraftKey(message.id), { workspace_id, thread_id }, original);
  const input = useRef<TextInputInstance>(null);
  const mentions = useMentions({ input, ...draft });
  const { admit, question } = useAskToAdd('save');
  const changed = !isSame(draft.typed, original);
  const { error } = (message.attachments ? optionalBody : body).safeParse(draft.typed.text);

  function finish() {
    draft.write(original);
    onClose();
  }

  async function save() {
    if (error) return;
    if (!changed) return finish();
    const text = written(draft.typed);
    if ((await admit(message.thread_id, text.mentions)) && (await onSave(text))) finish();
  }

  return (
    <Sheet title="Edit message" onClose={onClose}>
      <TextField
        ref={input}
        label="Message"
        multiline
        autoFocus
        {...mentions.field}
        error={error?.issues[0]?.message}
      />
      <MentionList mentions={mentions} />
      <Button label="Save" onPress={save} />
      <Button label="Discard changes" variant="plain" onPress={finish} />
      {question}
    </Sheet>
  );
}
