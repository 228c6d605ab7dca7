import { onTestFinished } from 'vitest';
import { Device } from '../sync/support/device.ts';
import { server } from './support.ts';

/** A synced device of this person's, until the test ends. */
export async function deviceOf(person) {
  const token = await server.tokenFor(person.id);
  const device = await new Device(server, { ...person, token }).start();
  onTestFinished(() => device.crash());
  await device.settle();
  return device;
}
