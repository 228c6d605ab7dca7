import { expect, test } from '@jest/globals';
import { ListWalk } from './list-walk';

/** A list of one-letter rows. Each key gives the row that it opens in the list as it then stands. */
function openedAt(list: string, open: string) {
  const walk = new ListWalk<string>(String);
  const see = (letters: string) => walk.see(letters.split(''), letters.indexOf(open));
  see(list);
  const key = (name: 'next' | 'previous') => (letters: string) => {
    see(letters);
    open = letters[walk[name](letters.split(''), letters.indexOf(open))] ?? '';
    see(letters);
    return open;
  };
  return { j: key('next'), k: key('previous') };
}

test('Next passes over the handled threads that jump to the top, and stops at the last', () => {
  const { j, k } = openedAt('abcd', 'a');
  expect(['abcd', 'bacd', 'cbad', 'dcba'].map(j)).toEqual(['b', 'c', 'd', 'd']);
  expect([k('dcba'), j('dcba')]).toEqual(['d', 'c']);
});

test('Next goes on from a thread that jumped and then left', () => {
  const { j } = openedAt('abcd', 'c');
  expect(['abd', 'ab'].map(j)).toEqual(['d', 'b']);
});

test('what a colleague lifts above the open thread comes last, and is not missed', () => {
  const { j } = openedAt('abcd', 'b');
  expect(['cabd', 'cabd', 'cabd'].map(j)).toEqual(['d', 'c', 'c']);
});

test('Previous goes by what is on screen, and Next comes back', () => {
  const { j, k } = openedAt('abc', '-');
  expect([j('abc'), j('abc'), j('bac'), k('bac'), j('bac')]).toEqual(['a', 'b', 'c', 'a', 'c']);
});
