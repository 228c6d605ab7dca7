import { extensionOf } from '@ttt/core/attachments/limits';
import { MAIL_TOO_LARGE, MOST_MAIL_BYTES } from '@ttt/core/mail/limits';
import type { PickedFile } from '../../platform/file-types';
import { readMailFile } from '../../platform/mail-file';
import { showToast } from '../../ui/toast';
import type { DraftFiles } from '../attachments/useDraftFiles';

const isMail = ({ name }: PickedFile) => extensionOf(name) === 'eml';

/** The same files, except that an .eml among them fills in the form and brings its attachments. */
export function withDroppedMail(
  files: DraftFiles,
  fill: (mail: { subject: string; body: string }) => void,
): DraftFiles {
  async function open({ name, content }: PickedFile) {
    const refuse = (why: string) => showToast(`“${name}” ${why}`, { error: true });
    if (content.size > MOST_MAIL_BYTES) return refuse(`is too large. ${MAIL_TOO_LARGE}`);
    try {
      const mail = await readMailFile(content);
      if (!mail) return refuse('could not be read as a mail.');
      fill(mail);
      files.add(mail.files);
    } catch {
      refuse('could not be opened. Check the connection, and drop it again.');
    }
  }

  return {
    ...files,
    add(all) {
      files.add(all.filter((file) => !isMail(file)));
      for (const file of all.filter(isMail)) void open(file);
    },
  };
}
