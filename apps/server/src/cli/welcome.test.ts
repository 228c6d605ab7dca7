import { expect, test } from 'vitest';
import { readSettings } from '../settings.ts';
import { welcome } from './welcome.ts';

test.for([
  ['0.0.0.0', {}, true],
  ['127.0.0.1', { PUBLIC_URL: 'https://tasks.example.com' }, true],
  ['0.0.0.0', { SMTP_URL: 'smtp://mail.example.com' }, false],
  ['127.0.0.1', {}, false],
])('on %s with %j, warns that codes must be passed on: %s', ([host, env, warns]) => {
  const text = welcome(readSettings({ host, dataDir: '/srv/tasks' }, env), 'http://127.0.0.1:3000');
  expect(text.includes('pass on their sign-in codes')).toBe(warns);
});
