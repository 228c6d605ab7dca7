import type { Clock } from '../clock.ts';
import { Backoff } from './backoff.ts';
import type { Cursor } from './cache.ts';
import {
  isCallError,
  PROTOCOL,
  type Head,
  type PullPage,
  type Range,
  type Transport,
} from './protocol.ts';
import type { Replica } from './replica.ts';
import type { ServerClock } from './server-clock.ts';

/** Broadcast promises no delivery, so even a quiet stream is pulled this often. */
const POLL_MS = 60_000;
/** Broadcasts can overtake each other and a push's reply; a gap gets this long to close. */
const GRACE_MS = 100;
const MOST_WAITING_RANGES = 500;
/** After this long, the pages that have come are shown before the next is asked for. */
const GATHER_MS = 500;

type Place = Pick<Cursor, 'identity' | 'version' | 'horizon'>;

const placeAfter = ({ identity, to, horizon }: PullPage): Place => ({
  identity,
  version: to,
  horizon,
});
const isLast = (page: PullPage) => page.to >= page.head;

export interface FollowerOptions {
  replica: Replica;
  transport: Transport;
  clock: Clock;
  serverClock: ServerClock;
  onNotMember: () => void;
}

/** Keeps the replica of one stream up to date: from broadcasts where it can, else by pulling. */
export class Follower {
  private waitingRanges: Range[] = [];
  private pulling = false;
  private stopped = false;
  /** Resolved by the next complete pull. */
  private awaitingPull: (() => void)[] = [];
  private readonly awaitingRange = new Set<() => void>();
  private channel: { topic: string; leave: () => void } | undefined;
  private cancelPoll: (() => void) | undefined;
  private cancelGapPull: (() => void) | undefined;
  private readonly pullBackoff: Backoff;
  private readonly joinBackoff: Backoff;
  private readonly stream: string;
  private readonly options: FollowerOptions;

  constructor(stream: string, options: FollowerOptions) {
    this.stream = stream;
    this.options = options;
    this.pullBackoff = new Backoff(options.clock);
    this.joinBackoff = new Backoff(options.clock);
  }

  /** Resolves once a pull that began after this call is complete, however many tries it takes. */
  pull(): Promise<void> {
    if (this.stopped) return Promise.resolve();
    return new Promise((resolve) => {
      this.awaitingPull.push(resolve);
      if (!this.pulling) void this.pullWhileAsked();
    });
  }

  wake(): Promise<void> {
    this.pullBackoff.reset();
    this.joinBackoff.reset();
    return this.pull();
  }

  /** Waits until the replica holds `head`. False if it never will, because the server was restored. */
  async reach(head: Head): Promise<boolean> {
    if (!this.holds(head) && this.channel) await this.waitBrieflyFor(head);
    if (this.holds(head)) return true;
    await this.pull();
    const cursor = this.options.replica.cursor(this.stream);
    return !cursor || this.holds(head);
  }

  stop() {
    this.stopped = true;
    this.leave();
    this.cancelPoll?.();
    this.cancelGapPull?.();
    this.pullBackoff.reset();
    this.joinBackoff.reset();
  }

  private holds({ identity, version }: Head) {
    const cursor = this.options.replica.cursor(this.stream);
    return cursor?.identity === identity && cursor.version >= version;
  }

  private waitBrieflyFor(head: Head) {
    return new Promise<void>((resolve) => {
      const finish = () => {
        cancel();
        this.awaitingRange.delete(check);
        resolve();
      };
      const check = () => this.holds(head) && finish();
      const cancel = this.options.clock.after(GRACE_MS, finish);
      this.awaitingRange.add(check);
    });
  }

  private async pullWhileAsked() {
    this.pulling = true;
    this.cancelPoll?.();
    while (this.awaitingPull.length > 0) {
      const asked = this.awaitingPull.splice(0);
      await this.catchUp();
      for (const resolve of asked) resolve();
    }
    this.pulling = false;
    if (this.stopped) return;
    this.cancelPoll = this.options.clock.after(POLL_MS, () => void this.pull());
    this.applyRanges();
  }

  private async catchUp() {
    while (!this.stopped) {
      try {
        const done = await this.pullPages();
        this.pullBackoff.reset();
        if (done) return;
      } catch (error) {
        if (this.stopped) return;
        if (isCallError(error, 'not_member')) {
          this.leave();
          this.options.replica.forget(this.stream);
          this.options.onNotMember();
          return;
        }
        await this.pullBackoff.pause();
      }
    }
  }

  /** Applies what comes in a short time together, so that the screen and the store change once. */
  private async pullPages(): Promise<boolean> {
    const { replica, clock } = this.options;
    const until = clock.now() + GATHER_MS;
    const pages: PullPage[] = [];
    let place: Place | undefined = replica.cursor(this.stream);
    try {
      for (;;) {
        const page = await this.pullPage(place);
        if (this.stopped) return true;
        // A server that was rolled back by a disk snapshot has its old identity, and a lower head.
        if (place && (place.identity !== page.identity || place.version > page.head)) {
          pages.length = 0;
          replica.forget(this.stream);
          return false;
        }
        this.listen(page.topic);
        pages.push(page);
        if (isLast(page) || clock.now() >= until) return isLast(page);
        place = placeAfter(page);
      }
    } finally {
      for (const page of pages) this.applyPage(page);
    }
  }

  private async pullPage(after: Place | undefined): Promise<PullPage> {
    const { transport, clock, serverClock } = this.options;
    const askedAt = clock.now();
    const page = (await transport.call('pull', {
      stream: this.stream,
      since: after?.version ?? 0,
      horizon: after?.horizon ?? 0,
      protocol: PROTOCOL,
    })) as PullPage;
    if (!this.stopped) serverClock.measure(askedAt, page.now);
    return page;
  }

  private applyPage(page: PullPage) {
    if (this.stopped) return;
    const { replica } = this.options;
    const { stream } = this;
    const loaded = isLast(page) || (replica.cursor(stream)?.loaded ?? false);
    const seesHidden = page.sees_hidden;
    replica.advance({ ...placeAfter(page), stream, loaded, seesHidden }, page.rows);
  }

  private listen(topic: string) {
    if (this.channel?.topic === topic) return;
    this.leave();
    const leave = this.options.transport.listen(topic, {
      onJoined: () => {
        this.joinBackoff.reset();
        // Something may have happened between the last pull and the join.
        void this.pull();
      },
      onRange: (range) => {
        this.waitingRanges.push(range);
        if (this.waitingRanges.length > MOST_WAITING_RANGES) this.waitingRanges.shift();
        this.applyRanges();
      },
      // The pull brings the current topic. Where sockets are blocked, this becomes polling.
      onLost: () => {
        this.leave();
        void this.joinBackoff.pause().then(() => this.pull());
      },
    });
    this.channel = { topic, leave };
  }

  private leave() {
    this.channel?.leave();
    this.channel = undefined;
    this.waitingRanges = [];
  }

  /** Applies the ranges that are complete and join on to the cursor; pulls for any other. */
  private applyRanges() {
    if (this.pulling) return;
    const { replica, clock } = this.options;
    const ranges = this.waitingRanges.sort((a, b) => a.from - b.from);
    let mustPull = false;

    for (let range = ranges[0]; range && !mustPull; range = ranges[0]) {
      const cursor = replica.cursor(this.stream);
      const sameCopy = cursor?.identity === range.identity;
      if (sameCopy && range.from > cursor.version) break;
      ranges.shift();
      if (sameCopy && range.to <= cursor.version) continue;
      if (sameCopy && range.rows && !(range.hidden && cursor.seesHidden)) {
        replica.advance({ ...cursor, version: range.to }, range.rows);
      } else {
        mustPull = true;
      }
    }
    for (const check of this.awaitingRange) check();

    if (mustPull || ranges.length === 0) {
      this.cancelGapPull?.();
      this.cancelGapPull = undefined;
      if (mustPull) void this.pull();
    } else {
      this.cancelGapPull ??= clock.after(GRACE_MS, () => {
        this.cancelGapPull = undefined;
        // The pull covers every range that has arrived so far.
        this.waitingRanges = [];
        void this.pull();
      });
    }
  }
}
