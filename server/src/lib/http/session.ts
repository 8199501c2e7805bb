export interface Session {
  tokenHash: Buffer;
  accountId: string;
  /** Null until Owner Setup. */
  ownerId: string | null;
}

export type FindSession = (token: string) => Promise<Session | undefined>;
