import type { Channel, ChannelParts } from './channel.ts';
import type { PushSettings } from './settings.ts';

interface ChannelKind {
  name: string;
  /** One notice for each device on these platforms; null for one a person. */
  platforms: string[] | null;
  isOn(settings: PushSettings): boolean;
  /** Called when there is something to send, so that an idle server loads no SDK. */
  open(parts: ChannelParts): Promise<Channel>;
}

export const channelKinds: ChannelKind[] = [
  {
    name: 'knock',
    platforms: null,
    isOn: ({ knockApiKey }) => Boolean(knockApiKey),
    open: async (parts) => (await import('./channels/knock.ts')).knockChannel(parts),
  },
  {
    name: 'expo',
    platforms: ['ios', 'android'],
    isOn: ({ knockApiKey }) => !knockApiKey,
    open: async (parts) => (await import('./channels/expo.ts')).expoChannel(parts),
  },
  {
    name: 'web',
    platforms: ['web'],
    isOn: () => true,
    open: async (parts) => (await import('./channels/web-push.ts')).webPushChannel(parts),
  },
  {
    name: 'log',
    platforms: null,
    isOn: ({ logPayloads }) => logPayloads,
    open: async ({ log }) => ({
      // Not the body, which quotes the message.
      send: (notices) =>
        notices.map(async ({ userId, data }) => log.info({ recipient: userId, data }, 'Push')),
    }),
  },
];

/** Tells routing which of these channels are on. Any other channel's row is left alone. */
export async function switchChannels({ pool, settings }: ChannelParts): Promise<void> {
  const kinds = channelKinds.map((kind) => ({ ...kind, is_on: kind.isOn(settings) }));
  await pool.query(
    `with kinds as (
       select * from jsonb_to_recordset($1) as kind (name text, platforms text[], is_on boolean)
     ),
     switched_off as (
       delete from private.alert_channels where name in (select name from kinds where not is_on)
     )
     insert into private.alert_channels (name, platforms)
     select name, platforms from kinds where is_on on conflict do nothing`,
    [JSON.stringify(kinds)],
  );
}
