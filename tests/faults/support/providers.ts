import { startExpo } from '../../support/push-providers.ts';
import { startSmtp } from '../../support/smtp.ts';

const OUTAGE = 10_000;

/** Stand-ins for Expo's push service and a mail server, which go down and come back together. */
export async function startProviders() {
  const expo = await startExpo();
  const mailedTo = new Set<string>();
  let down = false;
  let refusedMails = 0;

  const smtp = await startSmtp({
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

  return {
    env: { EXPO_BASE_URL: expo.url, SMTP_URL: smtp.url },
    mailedTo,
    pushedTo: expo.sentTo,
    setDown(isDown: boolean) {
      down = isDown;
      refusedMails = 0;
      expo.faults = Array.from({ length: isDown ? OUTAGE : 0 }, () => 503);
    },
    bothRefused: () => refusedMails > 0 && expo.faults.length < OUTAGE,
    stop: () => Promise.all([expo.stop(), smtp.stop()]),
  };
}
