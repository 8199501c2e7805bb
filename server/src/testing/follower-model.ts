// The follower rules in their plainest form. Every follower has their own copy of each piece of news, which is what
// the server must never need, and every response is worked out afresh.

const WINDOW_MINUTES = 6 * 60;

/** The member who owns every pet. Followers are numbered from 0. */
export const OWNER = -1;

/** A change, a follow, a heart, a loss or a finding. */
interface News {
  item: string;
  /** Its place among all news, which stands for its time. */
  order: number;
  isVisible(): boolean;
}

interface Window {
  pet: string;
  minute: number;
  news: News[];
}

interface Entry extends Window {
  member: number;
  kind: string;
  unseen: Set<News>;
}

interface Card extends Window {
  hearts: Set<number>;
  everHearted: Set<number>;
}

export interface MemberView {
  pushes: number;
  unreadCount: number;
  notifications: { kind: string; pet?: string; read: boolean; items: string[] }[];
  feed: { pet: string; items: string[]; heartCount: number; hearted: boolean }[];
}

const shown = ({ news }: Window): News[] => news.filter((each) => each.isVisible());
const itemsOf = (window: Window): string[] =>
  [...new Set(shown(window).map(({ item }) => item))].map((item) => item.replace(/^member .*/, 'member'));

function latestFirst<Each extends Window>(windows: Each[]): Each[] {
  const latest = (window: Window): number => shown(window).at(-1)?.order ?? 0;
  return windows.filter(latest).sort((one, other) => latest(other) - latest(one));
}

export class FollowerModel {
  minute = 0;
  /** Each is a member and a kind. */
  readonly switchedOff = new Set<string>();
  private count = 0;
  private readonly follows = new Map<string, { member: number; pet: string; muted: boolean }>();
  private readonly everFollowed = new Set<string>();
  private readonly visible = new Map<string, News>();
  private readonly alerted = new Map<string, number[]>();
  private readonly cards: Card[] = [];
  private readonly entries: Entry[] = [];
  private readonly pushedTo: number[] = [];

  follow(member: number, pet: string, muted?: boolean): void {
    const key = `${member} ${pet}`;
    this.follows.set(key, { member, pet, muted: muted ?? this.follows.get(key)?.muted ?? false });
    if (this.everFollowed.has(key)) return;
    this.everFollowed.add(key);
    this.combine(
      OWNER,
      'new_follower',
      pet,
      this.news(`member ${member}`, () => this.follows.has(key)),
    );
  }

  unfollow(member: number, pet: string): void {
    this.follows.delete(`${member} ${pet}`);
  }

  /** Gives the top card of the member's feed a heart, or takes it back. */
  toggleHeart(member: number): void {
    const [card] = this.feedOf(member);
    if (!card || card.hearts.delete(member)) return;
    card.hearts.add(member);
    if (card.everHearted.has(member)) return;
    card.everHearted.add(member);
    this.combine(
      OWNER,
      'heart',
      card.pet,
      this.news(`member ${member}`, () => card.hearts.has(member)),
    );
  }

  /**
   * Marks the member's first notification read, or all of them, as far as the latest news that each shows. A later
   * heart or follow that was taken back meanwhile is still unseen if it returns, unless its window was over.
   */
  read(member: number, all: boolean): void {
    const entries = all ? this.entries.filter((each) => each.member === member) : this.entriesOf(member).slice(0, 1);
    for (const entry of entries) {
      const upTo = all && !this.isOpen(entry) ? Infinity : (shown(entry).at(-1)?.order ?? 0);
      for (const news of entry.unseen) if (news.order <= upTo) entry.unseen.delete(news);
    }
  }

  isVisible = (pet: string, item: string): boolean => this.visible.has(`${pet} ${item}`);

  /** A save that leaves an item visible to others, or not. */
  save(pet: string, item: string, visible: boolean): void {
    const key = `${pet} ${item}`;
    if (!visible) {
      this.visible.delete(key);
      for (const card of this.cards.filter((each) => shown(each).length === 0)) {
        card.hearts.clear();
        card.everHearted.clear();
      }
    }
    if (!visible || this.visible.has(key)) return;
    const change: News = this.news(item, () => this.visible.get(key) === change);
    this.visible.set(key, change);
    this.cardOf(pet).news.push(change);
    for (const { member, muted } of this.followersOf(pet)) this.combine(member, 'pet_updated', pet, change, muted);
  }

  isLost = (pet: string): boolean => this.alerted.has(pet);

  /** Marks the pet lost, or found if it is lost. A card shows only the later of the two. */
  toggleLost(pet: string): void {
    const alerted = this.alerted.get(pet);
    const members = [...new Set([...(alerted ?? []), ...this.followersOf(pet).map(({ member }) => member)])];
    const item = alerted ? 'found' : 'lost';
    const news = this.news(item, () => true);
    const card = this.cardOf(pet);
    card.news = [...card.news.filter((each) => each.item !== 'lost' && each.item !== 'found'), news];
    for (const member of members) this.add(this.open(member, `pet_${item}`, pet, false), news, false);
    if (alerted) this.alerted.delete(pet);
    else this.alerted.set(pet, members);
  }

  viewOf(member: number): MemberView {
    const notifications = this.entriesOf(member).map((entry) => ({
      kind: entry.kind,
      pet: entry.pet,
      read: !shown(entry).some((news) => entry.unseen.has(news)),
      items: itemsOf(entry).sort(),
    }));
    return {
      pushes: this.pushedTo.filter((each) => each === member).length,
      unreadCount: notifications.filter(({ read }) => !read).length,
      notifications,
      feed: this.feedOf(member).map((card) => ({
        pet: card.pet,
        items: itemsOf(card).sort(),
        heartCount: card.hearts.size,
        hearted: card.hearts.has(member),
      })),
    };
  }

  private news = (item: string, isVisible: () => boolean): News => ({ item, isVisible, order: ++this.count });
  private isOpen = ({ minute }: Window): boolean => this.minute < minute + WINDOW_MINUTES;
  private followersOf = (pet: string) => [...this.follows.values()].filter((follow) => follow.pet === pet);
  private entriesOf = (member: number): Entry[] => latestFirst(this.entries.filter((each) => each.member === member));
  private feedOf = (member: number): Card[] =>
    latestFirst(this.cards.filter(({ pet }) => this.follows.has(`${member} ${pet}`)));

  private cardOf(pet: string): Card {
    const open = this.cards.find((card) => card.pet === pet && this.isOpen(card));
    const card = open ?? { pet, minute: this.minute, news: [], hearts: new Set(), everHearted: new Set() };
    if (!open) this.cards.push(card);
    return card;
  }

  private isSilenced = (member: number, kind: string, muted: boolean): boolean =>
    muted || this.switchedOff.has(`${member} ${kind}`);

  private open(member: number, kind: string, pet: string, muted: boolean): Entry {
    const entry = { member, kind, pet, minute: this.minute, news: [], unseen: new Set<News>() };
    this.entries.push(entry);
    if (!this.isSilenced(member, kind, muted)) this.pushedTo.push(member);
    return entry;
  }

  private add(entry: Entry, news: News, muted: boolean): void {
    entry.news.push(news);
    if (!this.isSilenced(entry.member, entry.kind, muted)) entry.unseen.add(news);
  }

  private combine(member: number, kind: string, pet: string, news: News, muted = false): void {
    const open = this.entries.find(
      (entry) => entry.member === member && entry.kind === kind && entry.pet === pet && this.isOpen(entry),
    );
    this.add(open ?? this.open(member, kind, pet, muted), news, muted);
  }
}
