import { messages } from '../messages/tables.ts';
import type { View } from '../sync/view.ts';
import { threads } from '../threads/tables.ts';
import type { Hit } from './request.ts';

/** Hits as things stand now: without what was deleted or closed to me since the search. */
export const currentHits = (view: View, hits: Hit[]): Hit[] =>
  hits.flatMap((hit) => {
    if (hit.message_id && view.get(messages, hit.message_id)?.deleted) return [];
    const thread = view.get(threads, hit.thread_id);
    if (!thread) return hit.private ? [] : hit;
    const { subject, status, assignee_id } = thread;
    return { ...hit, subject, status, assignee_id };
  });
