import type { Random } from '../../../../tests/sync/support/random.ts';
import type { Sight } from './look';

/** Names its target in words, so that it can be replayed in a shorter path, and by a person. */
export interface Step {
  act: keyof typeof ODDS;
  target?: string;
  value?: string;
}

const ODDS = {
  tap: 50,
  'double tap': 8,
  hold: 4,
  type: 12,
  back: 10,
  restart: 2,
  'go offline': 2,
  'go online': 10,
  'open a notification about': 3,
  'Ben replies to': 3,
  'Ben sets the status of': 2,
  'Ben reassigns': 2,
  'Ben starts': 1,
};

/** These end the walk's firm or its session, and have tests of their own. */
const EXITS = /^(Sign out|Leave|Delete (my )?(account|workspace))/;

/** Without the counts, times and snippets that differ from run to run. */
export const shortName = ({ name }: { name: string }) => name.split(/[,;]/)[0];

export const describeStep = ({ act, target, value }: Step) =>
  [act, target && `“${target}”`, value && `[${value}]`].filter(Boolean).join(' ');

/** Gives the function that chooses the next step from whatever is on screen. */
export function stepChooser(random: Random) {
  const taken = new Map<string, number>();
  let texts = 0;

  return ({ targets }: Sight, online: boolean, subjects: string[]): Step => {
    const namesFor = (act) => targets[act]?.map(shortName).filter((name) => !EXITS.test(name));
    const needless = online ? 'go online' : 'go offline';
    const acts = Object.keys(ODDS).filter((act) => act !== needless && namesFor(act)?.length !== 0);
    const act = random.weighted(acts as Step['act'][], (one) => ODDS[one]);
    // No text is typed twice, so whatever is saved twice shows.
    const text = `Oak q${++texts}`;

    if (act in targets) {
      const hasTyped = targets.type.some((field) => field.text);
      const target = random.weighted<string>(namesFor(act), (name) =>
        hasTyped && /^(Send|Save|Create)$/.test(name) ? 20 : 1 / (1 + (taken.get(name) ?? 0)),
      );
      taken.set(target, (taken.get(target) ?? 0) + 1);
      if (act !== 'type') return { act, target };
      return { act, target, value: target === 'Search' ? 'oak' : text };
    }

    const target = random.pick(subjects);
    const details = {
      'open a notification about': { target },
      'Ben replies to': { target, value: random.pick([text, `${text} @Ana`]) },
      'Ben sets the status of': {
        target,
        value: random.pick(['in_progress', 'resolved', 'finished']),
      },
      'Ben reassigns': { target, value: random.pick(['ana', 'ben']) },
      'Ben starts': { value: text },
    };
    return { act, ...details[act] };
  };
}
