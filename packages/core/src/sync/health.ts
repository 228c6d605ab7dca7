import { CallError, type Transport } from './protocol.ts';
import type { LocalStore } from './store.ts';
import type { SyncStatus } from './view.ts';

/** Tells from the calls that pass through it how the server and the device's store are doing. */
export class Health {
  status: SyncStatus = { connection: 'connecting', storageFailing: false, storageLost: false };
  private readonly awaitingFailure: (() => void)[] = [];
  /** The calls that must wait. A pull that works says nothing of a limit on pushes. */
  private readonly putOff = new Set<string>();
  private readonly onChange: (previous: SyncStatus) => void;

  constructor(onChange: (previous: SyncStatus) => void) {
    this.onChange = onChange;
  }

  nextFailure() {
    return new Promise<void>((resolve) => this.awaitingFailure.push(resolve));
  }

  watchTransport(transport: Transport): Transport {
    return {
      listen: (topic, listener) => transport.listen(topic, listener),
      close: () => transport.close(),
      call: async (name, args) => {
        // Only these carry the protocol number, and only their failure holds up the user's work.
        const vital = name === 'pull' || name === 'push';
        try {
          const reply = await transport.call(name, args);
          this.putOff.delete(name);
          if (vital && this.putOff.size === 0)
            this.set({ connection: 'online', hold: undefined, serverFailing: undefined });
          return reply;
        } catch (error) {
          const { kind, hold } = error instanceof CallError ? error : new CallError('failed');
          if (vital && kind !== 'not_member') {
            if (kind === 'busy') this.putOff.add(name);
            else this.putOff.clear();
            this.set({
              connection: kind === 'outdated' || kind === 'busy' ? kind : 'offline',
              hold,
              serverFailing: kind === 'failed',
            });
            for (const resolve of this.awaitingFailure.splice(0)) resolve();
          }
          throw error;
        }
      },
    };
  }

  watchStore(store: LocalStore): LocalStore {
    store.onLost?.(() => this.set({ storageLost: true }));
    return {
      readShelf: (shelf) => store.readShelf(shelf),
      announce: (shelf) => store.announce(shelf),
      onAnnounced: (listener) => store.onAnnounced(listener),
      close: () => store.close(),
      destroy: () => store.destroy(),
      update: async (keys, decide) => {
        try {
          await store.update(keys, decide);
          this.set({ storageFailing: false });
        } catch (error) {
          this.set({ storageFailing: true });
          throw error;
        }
      },
    };
  }

  private set(change: Partial<SyncStatus>) {
    const previous = this.status;
    const fields = Object.keys(change) as (keyof SyncStatus)[];
    if (fields.every((field) => change[field] === previous[field])) return;
    this.status = { ...previous, ...change };
    this.onChange(previous);
  }
}
