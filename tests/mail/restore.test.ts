import { expect, test } from 'vitest';
import { newTeam, sql } from '../database/support.ts';

test("the day's digest is not queued again after a restore", async () => {
  const { member } = await newTeam();
  // A zone in which it is about noon.
  const zone = `Etc/GMT${new Intl.NumberFormat('en', { signDisplay: 'always' }).format(new Date().getUTCHours() - 12)}`;
  await member.mutate(member.id, 'set_time_zone', { time_zone: zone });
  await member.mutate(member.id, 'update_notifications', { mail_digest: true });
  await sql('select app.after_restore()');
  await sql('select app.queue_digests()');
  expect(await sql(`select from private.jobs where kind = 'digest_mail'`)).toEqual([]);
  expect(await sql('select from private.mail_recipients where digest_on is not null')).toHaveLength(
    1,
  );
});
