import { deviceClock, type Clock } from './clock.ts';
import { Drafts } from './drafts/drafts.ts';
import { fetchAhead } from './messages/fetch-ahead.ts';
import { model } from './model.ts';
import { SyncClient } from './sync/client.ts';
import type { Transport } from './sync/protocol.ts';
import type { LocalStore } from './sync/store.ts';
import { supabaseTransport, type Credentials } from './sync/supabase-transport.ts';

export interface ClientOptions {
  userId: string;
  store: LocalStore;
  credentials: Credentials;
  newId: () => string;
  clock?: Clock;
  /** Lets a test put faults between the client and the network. */
  wrapTransport?: (transport: Transport) => Transport;
}

export type Client = SyncClient & { readonly drafts: Drafts };

/** The sync client with the product's features. Resolves from the device's store, with no network. */
export async function openClient(options: ClientOptions): Promise<Client> {
  const { userId, store, credentials, newId, clock = deviceClock, wrapTransport } = options;
  const network = supabaseTransport(credentials);
  const transport = wrapTransport?.(network) ?? network;
  const client = await SyncClient.open({ userId, model, store, transport, clock, newId });
  client.onClose(fetchAhead(client, clock));
  return Object.assign(client, { drafts: await Drafts.open(client.store) });
}
