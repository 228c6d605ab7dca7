// supabase-js extends this class, but makes none when it is given `accessToken`, as the app does.
export function AuthClient() {
  throw new Error('Supabase Auth is left out of the web build: see metro.config.js.');
}
