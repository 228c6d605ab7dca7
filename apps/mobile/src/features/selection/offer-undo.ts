import type { Undone } from '@ttt/core/selection/actions';
import { showToast } from '../../ui/toast';
import { offerCommand } from '../keyboard/commands';
import { attempt } from '../sync/attempt';

/** Outlasts the toast, but not so long that a stray key undoes something forgotten. */
const OFFER_MS = 30_000;

let withdrawLast = () => {};

/** Says what was done, and offers the way back on the toast and on the keyboard. */
export function offerUndo(message: string, undo: () => Promise<Undone | void>) {
  withdrawLast();
  const withdraw = offerCommand('undo', takeBack);
  const timer = setTimeout(withdraw, OFFER_MS);
  withdrawLast = () => {
    clearTimeout(timer);
    withdraw();
  };
  showToast(message, { action: { label: 'Undo', onPress: takeBack } });

  function takeBack() {
    withdrawLast();
    void attempt(undo().then((outcome) => showToast(outcome ? describe(outcome) : 'Undone')));
  }
}

function describe({ undone, left }: Undone) {
  if (undone > 0 && left === 0) return 'Undone';
  if (undone + left === 0) return 'There was nothing to undo.';
  const others = `${left === 1 ? 'has' : 'have'} been changed since`;
  return undone > 0
    ? `Undone for ${undone} of ${undone + left} threads. The rest ${others}.`
    : `Nothing was undone: the ${left === 1 ? 'thread' : 'threads'} ${others}.`;
}
