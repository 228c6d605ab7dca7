import { generateRequestDetails } from 'web-push';
import { ProviderError, type Channel, type ChannelParts } from '../channel.ts';
import { devicesOf, forgetDevices, type Device } from '../devices.ts';
import type { Notice } from '../notices.ts';
import { ForbiddenAddress, postOutside } from '../outside.ts';
import { webPushKeys } from '../web-push-keys.ts';

const keepSeconds = 3 * 24 * 3600;

export async function webPushChannel({ pool, settings, log }: ChannelParts): Promise<Channel> {
  const vapidDetails = { subject: settings.webPushContact, ...(await webPushKeys(pool)) };

  /** Undefined if the browser's endpoint or keys are not real ones. */
  function encrypt({ title, body, badge, data }: Notice, { token, keys }: Device) {
    const payload = JSON.stringify({ title, body, badge, data });
    try {
      const options = { vapidDetails, TTL: keepSeconds, urgency: 'high' } as const;
      return generateRequestDetails({ endpoint: token, keys }, payload, options);
    } catch {
      return undefined;
    }
  }

  async function deliver(notice: Notice, device: Device): Promise<'gone' | 'done'> {
    const request = encrypt(notice, device);
    if (!request) return 'gone';
    try {
      const { status, retryAfter } = await postOutside(request, settings);
      if (status === 404 || status === 410) return 'gone';
      if (status === 429 || status >= 500) throw new ProviderError(status, retryAfter);
      if (status >= 300) log.warn({ status }, 'A browser’s push service refused a push');
      return 'done';
    } catch (error) {
      if (!(error instanceof ForbiddenAddress)) throw error;
      log.warn('Dropped a browser whose push endpoint is not a public address');
      return 'gone';
    }
  }

  return {
    send(notices) {
      const devices = devicesOf(pool, notices);
      return notices.map(async (notice) => {
        const device = (await devices).get(notice.deviceId);
        if (device && (await deliver(notice, device)) === 'gone') {
          await forgetDevices(pool, [device.id]);
        }
      });
    },
  };
}
