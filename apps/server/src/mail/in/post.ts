import { attachTo, draftFile } from '@ttt/core/attachments/attachment';
import { fileProblem, MOST_ATTACHMENTS } from '@ttt/core/attachments/limits';
import type { MailFile } from '@ttt/core/mail/letter';
import { idFrom } from '../ids.ts';
import type { MailParts } from '../parts.ts';
import { pushAs, type Mutation } from '../push.ts';
import type { Draft } from './draft.ts';
import type { Owner } from './owner.ts';

/** What is left to do for a mail, in one transaction. */
export interface Post {
  mutations: Mutation[];
  problems: string[];
}

const MOST_MESSAGES = 5;
const MOST_PROBLEMS = 50;

/** Stores a draft's files. Every id comes from the mail's, so doing this again changes nothing. */
export async function preparePost(
  { database, files: store }: MailParts,
  owner: Owner,
  mailId: string,
  draft: Draft,
): Promise<Post> {
  const { user_id, workspace_id } = owner;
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

  // Storage takes a file only for a thread that exists.
  if (draft.newThread && taken.length > 0) {
    const refusal = await database.asOwner((db) => pushAs(db, user_id, workspace_id, mutations));
    if (refusal) return { mutations, problems };
  }

  for (let part = 0; part === 0 || taken.length > 0; part++) {
    const attachments = [];
    for (const [index, { name, bytes }] of taken.splice(0, MOST_ATTACHMENTS).entries()) {
      const id = idFrom(mailId, 'file', part, index);
      const described = draftFile({ id, file_name: name, size_bytes: bytes.length });
      for (const file of attachTo(thread, [described]).attachments ?? []) {
        const { storage_path: path, mime } = file;
        await store.put({ bucket: 'attachments', path, mime, ownerId: user_id, body: bytes });
        attachments.push(file);
      }
    }
    const body = part === 0 ? draft.body : '';
    if (!body && attachments.length === 0) break;
    const args = { thread_id: thread.id, body, ...(attachments.length > 0 && { attachments }) };
    mutations.push(mutation('send_message', idFrom(mailId, 'message', part), args));
  }
  if (mutations.length === 0) problems.push('It had no text above or between the quoted lines.');
  return { mutations, problems };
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
