import { defineConfig } from 'vitest/config';
import usual from '../../vitest.config.ts';

// Apart from the other tests, since these need Dovecot.
export default defineConfig({ test: { ...usual.test, include: ['tests/mail/*.imap.ts'] } });
