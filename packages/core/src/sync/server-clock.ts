import type { Clock } from '../clock.ts';
import type { LocalStore } from './store.ts';

const KEY = 'clock-offset';

/** The server's time as the device can best tell it, also offline after a restart. */
export class ServerClock {
  private offset = 0;
  private readonly store: LocalStore;
  private readonly clock: Clock;

  constructor(store: LocalStore, clock: Clock) {
    this.store = store;
    this.clock = clock;
  }

  async open() {
    const [record] = await this.store.readShelf(KEY);
    this.offset = (record?.value as number | undefined) ?? 0;
  }

  now() {
    return this.clock.now() + this.offset;
  }

  /** The server read its clock during the call, so only an offset outside that span is corrected. */
  measure(askedAt: number, serverTime: number) {
    const answeredAt = this.clock.now();
    if (serverTime >= askedAt + this.offset && serverTime <= answeredAt + this.offset) return;
    this.offset = Math.round(serverTime - (askedAt + answeredAt) / 2);
    const record = { key: KEY, shelf: KEY, value: this.offset };
    // Unsaved, it is measured again at the next start.
    this.store.update([], () => ({ put: [record] })).catch(() => {});
  }
}
