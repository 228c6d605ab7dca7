import { randomUUID } from 'node:crypto';
import type { TestServer } from '../support/server.ts';

export const asPhone = { 'Session-Transport': 'body' };

export const newAddress = () => `${randomUUID().slice(0, 8)}@firm.example`;

export async function post(server: { url: string }, path: string, body = {}, headers = {}) {
  const response = await fetch(`${server.url}/auth/${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const json: any = await response.json();
  const [setCookie = ''] = response.headers.getSetCookie();
  const [cookie = ''] = setCookie.split(';');
  return { status: response.status, body: json, headers: response.headers, setCookie, cookie };
}

export function lastCode(server: TestServer, email: string): string {
  const mail = server.mails().findLast(({ to }) => to === email);
  const code = mail?.text.match(/^\d{6}$/m)?.[0];
  if (!code) throw new Error(`No code was mailed to ${email}.`);
  return code;
}

export async function getCode(server: TestServer, email: string, headers = {}) {
  await post(server, 'code', { email }, headers);
  return lastCode(server, email);
}

export const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

/** Runs the work while the server can neither use its connections nor open new ones. */
export async function withDatabaseDown(server: TestServer, work: () => Promise<void>) {
  const { rows } = await server.adminSql.query('select current_database() as name');
  await server.adminSql.query(`alter database ${rows[0].name} connection limit 0`);
  await server.adminSql.query(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = current_database() and usename <> current_user`,
  );
  try {
    await work();
  } finally {
    await server.adminSql.query(`alter database ${rows[0].name} connection limit -1`);
  }
}
