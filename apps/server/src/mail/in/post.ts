import { attachTo, draftFile, type Attachment } from '@ttt/core/attachments/attachment';
import { fileProblem, MOST_ATTACHMENTS } from '@ttt/core/attachments/limits';
import type { MailFile } from '@ttt/core/mail/letter';
import { explainRefusal } from '@ttt/core/refusals';
import { DiskNearlyFull } from '../../limits/free-disk.ts';
import type { Mutation } from '../../push-as.ts';
import { idFrom } from '../ids.ts';
import type { MailParts } from '../parts.ts';
import type { Draft } from './draft.ts';
import type { Owner } from './owner.ts';
import { withoutMetadata } from './photos.ts';

/** What is left to do for a mail, in one transaction. */
export interface Post {
  mutations: Mutation[];
  problems: string[];
  /** Text that was left out. Each is told only once, since a signature comes with every mail. */
  cuts?: string[];
}

const MOST_MESSAGES = 5;
const MOST_PROBLEMS = 50;

/** Stores a draft's files. Every id comes from the mail's, so doing this again changes nothing. */
export async function preparePost(
  parts: MailParts,
  owner: Owner,
  mailId: string,
  draft: Draft,
): Promise<Post> {
  const { workspace_id } = owner;
  const thread = { id: owner.thread_id ?? idFrom(mailId, 'thread'), workspace_id };
  const mutation = (name: string, id: string, args: object) => ({
    id,
    name,
    args: { id, ...args },
  });
  const mutations = draft.newThread ? [mutation('create_thread', thread.id, draft.newThread)] : [];
  const { taken, leftOut } = sortFiles(draft.files);
  const problems = [...draft.problems, ...leftOut.slice(0, MOST_PROBLEMS)];
  if (leftOut.length > MOST_PROBLEMS)
    problems.push(`${leftOut.length - MOST_PROBLEMS} more files were left out.`);

  for (let part = 0; part === 0 || taken.length > 0; part++) {
    const attachments = [];
    for (const [index, { name, bytes: sent }] of taken.splice(0, MOST_ATTACHMENTS).entries()) {
      const bytes = withoutMetadata(sent);
      const id = idFrom(mailId, 'file', part, index);
      const described = draftFile({ id, file_name: name, size_bytes: bytes.length });
      for (const file of attachTo(thread, [described]).attachments ?? []) {
        if (await store(parts, owner, file, bytes)) attachments.push(file);
        else problems.push(`“${name}” was left out. ${explainRefusal('storage_full')}`);
      }
    }
    const body = part === 0 ? draft.body : '';
    if (!body && attachments.length === 0) continue;
    const args = { thread_id: thread.id, body, ...(attachments.length > 0 && { attachments }) };
    mutations.push(mutation('send_message', idFrom(mailId, 'message', part), args));
  }
  if (mutations.length + problems.length === 0)
    problems.push('It had no text above or between the quoted lines.');
  return { mutations, problems, cuts: draft.cuts };
}

/** Gives whether there was room. A file from an earlier attempt has its room already. */
async function store(
  { database, files }: MailParts,
  owner: Owner,
  file: Attachment,
  body: Uint8Array,
) {
  const { storage_path: path, mime } = file;
  const { rowCount } = await database.pool.query(
    `select where app.has_room($1, $2, $3)
       or exists (select from storage.objects where bucket_id = 'attachments' and name = $4)`,
    [owner.user_id, owner.workspace_id, body.length, path],
  );
  if (!rowCount) return false;
  try {
    await files.put({ bucket: 'attachments', path, mime, ownerId: owner.user_id, body });
    return true;
  } catch (error) {
    if (error instanceof DiskNearlyFull) return false;
    throw error;
  }
}

function sortFiles(files: MailFile[]) {
  const taken: MailFile[] = [];
  const leftOut: string[] = [];
  for (const file of files) {
    const problem = fileProblem(file.name, file.bytes.length);
    if (problem) leftOut.push(problem);
    else if (taken.length < MOST_MESSAGES * MOST_ATTACHMENTS) taken.push(file);
    else leftOut.push(`“${file.name}” was left out. A mail can bring ${taken.length} files.`);
  }
  return { taken, leftOut };
}
