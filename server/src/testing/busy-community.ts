// A small community for tests of simultaneous writes. Its members act on the same few records, so their writes meet.
import { api, type Endpoint } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import type { Member } from '../client/client';
import { changeModerator } from '../moderation/commands';
import { liftSuspension } from '../trust/hiding';
import { makePhoto } from './media';
import type { TestServer } from './server';
import { loggedInAgain } from './trust';

export const HOME = { lat: 52.5, lng: 13.4 };
/** Operations choose among this many of the latest records of a kind. */
const RECENT_RECORDS = 8;

export type RecordKind = 'pet' | 'media' | 'report' | 'sighting' | 'link' | 'vouch' | 'abuseReport';

/** A record, and the member who can act on it. */
interface OwnedRecord {
  id: string;
  member: Member;
}

export class BusyCommunity {
  /** Every response that was a server error. */
  readonly failures: string[] = [];
  /** The endpoints that have succeeded at least once. */
  readonly succeeded = new Set<Endpoint>();
  readonly members: Member[] = [];
  private readonly records = new Map<RecordKind, OwnedRecord[]>();

  private constructor(
    readonly server: TestServer,
    readonly moderator: Member,
    readonly photo: Buffer,
  ) {}

  static async gather(server: TestServer, size: number): Promise<BusyCommunity> {
    const community = new BusyCommunity(server, await server.member(), await makePhoto({ width: 16, height: 16 }));
    await changeModerator(server.services, 'add', community.moderator.handle);
    community.members.push(...(await Promise.all(Array.from({ length: size }, () => community.signUp()))));
    return community;
  }

  /** Returns the body of a success. Any 4xx is fine, since another write may have got there first. */
  async send(member: Member, endpoint: Endpoint, id = '', body?: unknown): Promise<{ id: string } | undefined> {
    const response = await this.withCurrentSession(member).send(endpoint, { params: { id }, body });
    const text = await response.text();
    if (response.status >= 500) this.failures.push(`${endpoint.method} ${endpoint.path}: ${response.status}`);
    if (!response.ok) return undefined;
    this.succeeded.add(endpoint);
    return JSON.parse(text || '{}');
  }

  remember(kind: RecordKind, member: Member, record?: { id: string }): void {
    if (record) this.records.set(kind, [{ id: record.id, member }, ...this.recent(kind)].slice(0, RECENT_RECORDS));
  }

  /** Until there is a record of this kind, it is one that does not exist. */
  recent(kind: RecordKind): OwnedRecord[] {
    return this.records.get(kind) ?? [{ id: randomUUID(), member: this.moderator }];
  }

  /** A newcomer takes their place. */
  async deleteAccount(member: Member): Promise<void> {
    if (await this.send(member, api.deleteMe)) this.replace(member, await this.signUp());
  }

  async liftSuspension(member: Member): Promise<void> {
    await liftSuspension(this.server.services, member.id);
    if (await this.send(member, api.getMe)) return;
    // The log-in fails if they have been deleted, or suspended again.
    this.replace(member, await loggedInAgain(member).catch(() => member));
  }

  private signUp(): Promise<Member> {
    return this.server.member({ homeLat: HOME.lat, homeLng: HOME.lng });
  }

  private withCurrentSession(member: Member): Member {
    return this.members.find(({ id }) => id === member.id) ?? member;
  }

  private replace(member: Member, replacement: Member): void {
    const seat = this.members.findIndex(({ id }) => id === member.id);
    if (seat >= 0) this.members[seat] = replacement;
  }
}
