import type { Session } from '@ttt/core/accounts/session';
import { createContext, use } from 'react';

interface SignedIn {
  session: Session;
  userId: string;
  email: string;
}

export const SignedInContext = createContext<SignedIn | null>(null);

/** The signed-in user. What calls this is mounted afresh for each user. */
export function useSession(): SignedIn {
  const signedIn = use(SignedInContext);
  if (!signedIn) throw new Error('useSession needs an AccountGate above it.');
  return signedIn;
}
