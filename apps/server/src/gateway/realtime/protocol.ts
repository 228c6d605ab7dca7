import { z } from 'zod';

// Version 2.0.0 of Phoenix's channel protocol, with the payloads that realtime-js sends.

const reference = z.string().nullable();
const frame = z.tuple([reference, reference, z.string().max(255), z.string(), z.unknown()]);

export interface Message {
  joinRef: string | null;
  ref: string | null;
  topic: string;
  event: string;
  payload: unknown;
}

export const tokenPayload = z.object({ access_token: z.string().nullish() });
export const privateJoinPayload = tokenPayload.extend({
  config: z.object({ private: z.literal(true) }),
});

export function decode(text: string): Message | undefined {
  try {
    const [joinRef, ref, topic, event, payload] = frame.parse(JSON.parse(text));
    return { joinRef, ref, topic, event, payload };
  } catch {
    return undefined;
  }
}

export function encode({ joinRef, ref, topic, event, payload }: Message): Buffer {
  return Buffer.from(JSON.stringify([joinRef, ref, topic, event, payload]));
}

export function reply(to: Message, refusal?: string): Buffer {
  const payload = refusal
    ? { status: 'error', response: { reason: refusal } }
    : { status: 'ok', response: {} };
  return encode({ ...to, event: 'phx_reply', payload });
}
