import { explainError } from '@ttt/core/refusals';
import { showToast } from '../../ui/toast';

/** Awaits a `mutate` or `request`. Says why if it fails, and gives whether it worked. */
export async function attempt(work: Promise<unknown>, done?: string): Promise<boolean> {
  try {
    await work;
  } catch (error) {
    showToast(explainError(error), { error: true });
    return false;
  }
  if (done) showToast(done);
  return true;
}
