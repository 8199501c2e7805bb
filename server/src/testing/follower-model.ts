/** The follower rules in their plainest form: every change is kept in one list, and every answer is worked out afresh. */

const WINDOW_MINUTES = 6 * 60;

interface Moment {
  pet: string;
  minute: number;
  /** Its place in the list of changes. */
  order: number;
}

interface Notice extends Moment {
  follower: number;
  read: boolean;
}

export interface FollowerView {
  pushes: number;
  unreadCount: number;
  notifications: { pet?: string; read: boolean; items: string[] }[];
  feed: { pet: string; items: string[] }[];
}

export class FollowerModel {
  minute = 0;
  readonly switchedOff = new Set<number>();
  private readonly follows = new Map<string, { muted: boolean }>();
  private readonly visible = new Set<string>();
  private readonly changes: (Moment & { item: string })[] = [];
  private readonly cards: Moment[] = [];
  private readonly notices: Notice[] = [];
  private readonly pushedTo: number[] = [];

  constructor(private readonly followers: number) {}

  follow(follower: number, pet: string, muted?: boolean): void {
    const key = `${follower} ${pet}`;
    this.follows.set(key, { muted: muted ?? this.follows.get(key)?.muted ?? false });
  }

  unfollow(follower: number, pet: string): void {
    this.follows.delete(`${follower} ${pet}`);
  }

  readAll(follower: number): void {
    for (const notice of this.notices) if (notice.follower === follower) notice.read = true;
  }

  isVisible(pet: string, item: string): boolean {
    return this.visible.has(`${pet} ${item}`);
  }

  /** A save that leaves an item visible to others, or not. */
  save(pet: string, item: string, visible: boolean): void {
    if (!visible) this.visible.delete(`${pet} ${item}`);
    if (!visible || this.isVisible(pet, item)) return;
    this.visible.add(`${pet} ${item}`);

    const now = { pet, minute: this.minute, order: this.changes.length };
    this.changes.push({ ...now, item });
    if (!this.cards.some((card) => holds(card, now))) this.cards.push(now);
    for (let follower = 0; follower < this.followers; follower++) {
      const follow = this.follows.get(`${follower} ${pet}`);
      if (!follow || this.notices.some((notice) => notice.follower === follower && holds(notice, now))) continue;
      const silenced = follow.muted || this.switchedOff.has(follower);
      this.notices.push({ ...now, follower, read: silenced });
      if (!silenced) this.pushedTo.push(follower);
    }
  }

  viewOf(follower: number): FollowerView {
    const latest = (card: Moment): number => this.changes.findLastIndex((change) => holds(card, change));
    const notifications = this.notices
      .filter((notice) => notice.follower === follower)
      .map((notice) => ({ pet: notice.pet, read: notice.read, items: this.itemsIn(notice) }))
      .filter(({ items }) => items.length > 0)
      .reverse();
    const feed = this.cards
      .filter(({ pet }) => this.follows.has(`${follower} ${pet}`))
      .sort((one, other) => latest(other) - latest(one))
      .map((card) => ({ pet: card.pet, items: this.itemsIn(card) }))
      .filter(({ items }) => items.length > 0);
    const pushes = this.pushedTo.filter((each) => each === follower).length;
    return { pushes, unreadCount: notifications.filter(({ read }) => !read).length, notifications, feed };
  }

  private itemsIn(window: Moment): string[] {
    const shown = this.changes.filter((change) => holds(window, change) && this.isVisible(change.pet, change.item));
    return [...new Set(shown.map(({ item }) => item))].sort();
  }
}

function holds(window: Moment, change: Moment): boolean {
  return change.pet === window.pet && change.order >= window.order && change.minute < window.minute + WINDOW_MINUTES;
}
