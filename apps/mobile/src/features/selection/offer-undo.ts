import { showToast } from '../../ui/toast';
import { offerCommand } from '../keyboard/commands';
import { attempt } from '../sync/attempt';

/** Outlasts the toast, but not so long that a stray key undoes something forgotten. */
const OFFER_MS = 30_000;

let withdrawLast = () => {};

/** Says what was done, and offers the way back on the toast and on the keyboard. */
export function offerUndo(message: string, undo: () => Promise<void>) {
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
    void attempt(undo(), 'Undone');
  }
}
