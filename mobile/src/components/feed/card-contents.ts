// What a card shows around its sentences.
import {
  BIO_EXCERPT_LENGTH,
  traitName,
  type Change,
  type ChangeGroup,
  type ChangeKind,
  type FeedCard,
  type SignedPicture,
} from '@pet-social/domain';
import type { Accent, IconName } from '@pet-social/kit';

const ICONS: Record<ChangeKind, IconName> = {
  died: 'leaf-outline',
  lost: 'warning',
  found: 'home',
  joined: 'paw',
  name: 'pricetag-outline',
  photo: 'image-outline',
  video: 'play',
  achievement: 'trophy-outline',
  trick: 'star-outline',
  health: 'medkit-outline',
  habit: 'repeat-outline',
  trait: 'happy-outline',
  cover: 'image-outline',
  bio: 'reader-outline',
  species: 'paw-outline',
  breed: 'paw-outline',
  sex: 'male-female-outline',
  birthDate: 'calendar-outline',
  caption: 'chatbox-outline',
  achievementEdit: 'trophy-outline',
  healthEdit: 'medkit-outline',
  trickEdit: 'star-outline',
  habitEdit: 'repeat-outline',
  lostEdit: 'location-outline',
};

const TONES: Partial<Record<ChangeKind, Accent>> = { died: 'soft', lost: 'soft', found: 'good', achievement: 'leaf' };

/** Red is for a loss whose own report is still open, so a later loss never colours an earlier card. */
export function changeLook({ kind, activeReportId }: Change): { icon: IconName; tone: Accent } {
  return { icon: ICONS[kind], tone: activeReportId ? 'alarm' : (TONES[kind] ?? 'action') };
}

/** The owner's own words, of which the newest is quoted. */
const QUOTED_KINDS: ChangeKind[] = ['photo', 'video', 'caption'];

/** The server cuts a long bio wherever its length runs out. */
const excerpt = (bio: string): string =>
  [...bio].length < BIO_EXCERPT_LENGTH ? bio : `${bio.replace(/\s+\S*$/, '')}…`;

/** The line under a change's sentence: what that sentence only counts or leaves out. */
export function changeDetail({ kind, count, labels, activeReportId }: Change, sentence: string): string | undefined {
  if (activeReportId) return 'See where, and how to help';
  if (labels.length === 0 || kind === 'name') return undefined;
  if (kind === 'bio') return `“${excerpt(labels[0] ?? '')}”`;
  if (QUOTED_KINDS.includes(kind)) return `“${labels[0]}”`;
  if (labels.every((label) => sentence.includes(label))) return undefined;
  const unlisted = count > labels.length ? [`${count - labels.length} more`] : [];
  return [...(kind === 'trait' ? labels.map(traitName) : labels), ...unlisted].join(' · ');
}

const MAX_TILES = 3;

export interface Tile {
  picture: SignedPicture;
  isVideo: boolean;
}

interface CardPictures {
  tiles: Tile[];
  /** How many new photos and videos there are, of which the card carries only a few. */
  total: number;
  /** The picture is the pet's cover, and illustrates the news without being news itself. */
  isPortrait: boolean;
}

/** News of these kinds is about the pet itself. That day's party photos would sit badly above it. */
const PORTRAIT_KINDS: ChangeKind[] = ['died', 'lost', 'found'];

export function cardPictures({ pet, changes }: Pick<FeedCard, 'pet' | 'changes'>): CardPictures {
  const lead = changes[0]?.kind;
  const all = changes.flatMap(({ kind, pictures }) =>
    pictures.map((picture) => ({ picture, isVideo: kind === 'video' })),
  );
  const tiles = [...new Map(all.map((tile) => [tile.picture.id, tile])).values()];
  if (lead && (PORTRAIT_KINDS.includes(lead) || (lead === 'joined' && tiles.length === 0))) {
    return { tiles: pet.cover ? [{ picture: pet.cover, isVideo: false }] : [], total: 0, isPortrait: true };
  }
  const countOf = (kind: ChangeKind): number => changes.find((change) => change.kind === kind)?.count ?? 0;
  return {
    tiles: tiles.slice(0, MAX_TILES),
    total: Math.max(countOf('photo') + countOf('video'), tiles.length),
    isPortrait: false,
  };
}

/** Whether a change's row would only repeat the tiles: all of its pictures are among them, and it has no words. */
export function isShownByTiles({ count, labels, pictures }: ChangeGroup, { tiles, isPortrait }: CardPictures): boolean {
  const shown = pictures.filter(({ id }) => tiles.some(({ picture }) => picture.id === id));
  return !isPortrait && labels.length === 0 && shown.length === count;
}
