import type { Broadcast } from '../../database/broadcasts.ts';

/** realtime-js puts this before the topic that SQL names. */
export const topicPrefix = 'realtime:';

export interface Listener {
  send(frame: Buffer): void;
}

/** Who listens to what. */
export class Topics {
  readonly #listeners = new Map<string, Set<Listener>>();

  add(topic: string, listener: Listener) {
    this.#listeners.set(topic, (this.#listeners.get(topic) ?? new Set()).add(listener));
  }

  remove(topic: string, listener: Listener) {
    const listeners = this.#listeners.get(topic);
    listeners?.delete(listener);
    if (!listeners?.size) this.#listeners.delete(topic);
  }

  /** Encodes the frame once for all listeners, and never parses the payload. */
  deliver({ topic, event, payload }: Broadcast) {
    const channel = topicPrefix + topic;
    const listeners = this.#listeners.get(channel);
    if (!listeners) return;
    const message = `{"type":"broadcast","event":${JSON.stringify(event)},"payload":${payload}}`;
    const frame = Buffer.from(`[null,null,${JSON.stringify(channel)},"broadcast",${message}]`);
    for (const listener of listeners) listener.send(frame);
  }
}
