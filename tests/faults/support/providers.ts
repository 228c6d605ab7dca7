import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { startExpo } from '../../support/push-providers.ts';

const OUTAGE = 10_000;

/** Stand-ins for Expo's push service and a mail server, which go down and come back together. */
export async function startProviders() {
  const expo = await startExpo();
  const mailedTo = new Set<string>();
  let down = false;
  let refusedMails = 0;

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, done) {
      if (down) refusedMails++;
      done(down ? Object.assign(new Error('Down'), { responseCode: 421 }) : null);
    },
    onData(stream, { envelope }, done) {
      stream.resume().on('end', () => {
        for (const { address } of envelope.rcptTo) mailedTo.add(address);
        done();
      });
    },
  });
  // A killed server resets its connections.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    env: { EXPO_BASE_URL: expo.url, SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` },
    mailedTo,
    pushedTo: expo.sentTo,
    setDown(isDown: boolean) {
      down = isDown;
      refusedMails = 0;
      expo.faults = Array.from({ length: isDown ? OUTAGE : 0 }, () => 503);
    },
    bothRefused: () => refusedMails > 0 && expo.faults.length < OUTAGE,
    stop: () => Promise.all([expo.stop(), new Promise((resolve) => smtp.close(resolve))]),
  };
}
