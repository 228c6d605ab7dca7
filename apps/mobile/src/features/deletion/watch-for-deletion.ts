import type { Session } from '@ttt/core/accounts/session';
import { profileIsGone } from '@ttt/core/deletion/queries';
import type { SyncClient } from '@ttt/core/sync/client';

/** Has the session renewed once the profile is gone, which is how it learns of a deletion. */
export function watchForDeletion(client: SyncClient, session: Session) {
  const gone = client.query(profileIsGone);
  async function renew() {
    session.invalidate(await session.accessToken());
    await session.accessToken();
  }
  let asked = false;
  return gone.subscribe(() => {
    if (asked || !gone.get()) return;
    asked = true;
    // After a failure, the next call that needs a token asks again.
    renew().catch(() => {});
  });
}

export function isDeleted(session: Session) {
  const state = session.getState();
  return state.status === 'signed-out' && state.deleted === true;
}
