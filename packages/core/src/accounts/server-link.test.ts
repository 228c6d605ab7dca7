import { expect, test } from 'vitest';
import { serverInLink, serverLink } from './server-link.ts';

test.for([
  [serverLink('http://192.168.1.20:3000'), 'http://192.168.1.20:3000'],
  ['teamtaskthreads:///connect?from=mail&server=Threads.Firm.com#top', 'https://threads.firm.com'],
  [serverLink('https://firm.com@other.example'), undefined],
  [serverLink('ftp://firm.com'), undefined],
  ['teamtaskthreads://connect?server=%E0', undefined],
  ['teamtaskthreads://connect?server=', undefined],
  ['teamtaskthreads://w/1/t/2?server=firm.com', undefined],
])('%s offers %s', ([link, server]) => {
  expect(serverInLink(link)).toBe(server);
});
