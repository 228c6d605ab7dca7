import type { PickedFile } from './file-types';

interface MailDraft {
  subject: string;
  body: string;
  files: PickedFile[];
}

/** A saved mail as a new thread; undefined if it is no mail. The parsers are fetched for this alone. */
export async function readMailFile(content: Blob): Promise<MailDraft | undefined> {
  const { threadFromFile } = await import('@ttt/core/mail/file');
  const thread = await threadFromFile(await content.arrayBuffer());
  const files = thread?.files.map(({ name, bytes, aside }) => ({
    name,
    aside,
    content: new Blob([bytes]),
  }));
  return thread && { ...thread, files: files ?? [] };
}
