import { mustEqual } from './fault.ts';

/** Each text that is typed is new, so a double tap or a repeated push would show as a pair. */
export function checkNothingDoubled({ threads, messages, reminders, workspaces }) {
  const lists = [
    threads.map(({ subject }) => subject),
    messages.map(({ body }) => body),
    reminders.filter(({ thread_id }) => !thread_id).map(({ title }) => title),
    workspaces.map(({ name }) => name),
  ];
  for (const list of lists) {
    const typed = list.filter((text) => /\bq\d+\b/.test(text));
    mustEqual(
      'Nothing is saved twice',
      typed.filter((text, index) => typed.indexOf(text) !== index),
      [],
    );
  }
}
