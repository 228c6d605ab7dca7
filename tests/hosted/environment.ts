import { generateKeyPairSync } from 'node:crypto';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export const signingJwk = { ...privateKey.export({ format: 'jwk' }), kid: 'key-one' };

/** Settings that are complete, and lead nowhere. */
export const hostedEnvironment = {
  SUPABASE_URL: 'https://project.example',
  SUPABASE_PUBLISHABLE_KEY: 'sb_publishable_test',
  SUPABASE_SECRET_KEY: 'sb_secret_test',
  SUPABASE_SIGNING_KEY: JSON.stringify(signingJwk),
  DATABASE_URL: 'postgres://postgres:hunter2@db.project.example/postgres?sslmode=verify-full',
  ACCOUNTS_SECRET: 'the same on every copy of the server',
  SMTP_URL: 'smtps://mail.example',
};
