import type { SignedIn } from '@pet-social/domain';
import { create } from 'zustand';
import { tokenStore } from './device/token';

export interface Session extends SignedIn {
  needsSetup: boolean;
}

interface SessionState {
  /** False until the device's saved session has been read. */
  restored: boolean;
  session: Session | null;
  /** The session that the server ended, until the next one begins. */
  ended?: Session & { isDeleted?: boolean };
}

export const useSession = create<SessionState>(() => ({ restored: false, session: null }));

export async function readSavedSession(): Promise<Session | null> {
  return JSON.parse((await tokenStore.read()) ?? 'null');
}

export function currentToken(): string | undefined {
  return useSession.getState().session?.token;
}

/** Both of these name the token, so that a late response to an old session cannot touch a newer one. */
export function endSession(token: string | undefined): void {
  const { session } = useSession.getState();
  if (session && session.token === token) useSession.setState({ session: null, ended: session });
}

export function setNeedsSetup(token: string | undefined, needsSetup: boolean): void {
  const { session } = useSession.getState();
  if (session && session.token === token) useSession.setState({ session: { ...session, needsSetup } });
}
