/** How long a session lasts without use. Browsers keep a cookie for 400 days at most. */
export const SESSION_SECONDS = 365 * 24 * 60 * 60;

export interface OpenSession {
  userId: string;
  email: string;
  refreshToken: string;
}

/**
 * Where credentials are kept. Input has been validated and throttled before it gets here.
 *
 * `null` means that the credentials are wrong. Every other failure, such as an outage, must throw:
 * a `null` from `refresh` signs the user out.
 */
export interface AccountBackend {
  /** A single-use code that proves the address, whether or not it has an account. */
  createCode(email: string): Promise<string>;

  /**
   * Creates the user if the address is new. Given a password, it also makes that the user's and
   * ends their other sessions. There is no other way to set a password.
   */
  signInWithCode(email: string, code: string, newPassword?: string): Promise<OpenSession | null>;

  signInWithPassword(email: string, password: string): Promise<OpenSession | null>;

  /** Extends the session. The same token must work again, since the reply may be lost. */
  refresh(refreshToken: string): Promise<OpenSession | null>;

  /** Does nothing for a session that has already ended. */
  signOut(refreshToken: string): Promise<void>;

  /** Erases the address's user with their password and sessions, if there is one. */
  deleteUser(email: string): Promise<void>;
}
