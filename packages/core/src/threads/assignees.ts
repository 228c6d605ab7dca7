import { foldLetters } from '../search/words.ts';
import type { View } from '../sync/view.ts';
import { currentMembers, nameOf } from '../workspaces/queries.ts';
import type { Thread } from './tables.ts';

export interface Assignee {
  id: string;
  name: string;
  email: string;
  isMe: boolean;
  /** Someone else has this name, so only the address tells them apart. */
  hasNamesake: boolean;
}

/** Who can be given a thread: me, then the others by name. A private one stays with its participants. */
export function assignees(view: View, workspaceId: string, thread?: Thread): Assignee[] {
  const members = currentMembers(view, workspaceId);
  const bearers = new Map<string, number>();
  for (const name of members.map((member) => foldLetters(nameOf(member))))
    bearers.set(name, (bearers.get(name) ?? 0) + 1);

  return members
    .filter(({ user_id }) => !thread?.private || thread.participant_ids.includes(user_id))
    .map((member) => ({
      id: member.user_id,
      name: nameOf(member),
      email: member.email,
      isMe: member.user_id === view.userId,
      hasNamesake: bearers.get(foldLetters(nameOf(member))) !== 1,
    }))
    .sort((a, b) => Number(b.isMe) - Number(a.isMe));
}

/** Every typed word must be in the name or the address, whatever its case and accents. */
export function matchingPeople<Person extends { name: string; email: string }>(
  people: Person[],
  typed: string,
): Person[] {
  const words = foldLetters(typed).split(/\s+/);
  return people.filter(({ name, email }) => {
    const known = foldLetters(`${name} ${email}`);
    return words.every((word) => known.includes(word));
  });
}
