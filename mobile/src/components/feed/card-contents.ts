import { traitName, type ChangeKind, type FeedCard, type SignedPicture } from '@pet-social/domain';
import type { IconName } from '@pet-social/kit';
import { sectionOf } from '../../lib/destinations';

export interface CardDetail {
  kind: ChangeKind;
  icon: IconName;
  title: string;
  text: string;
}

interface CardContents {
  /** The change that a tap on the sentence opens. */
  lead: ChangeKind | undefined;
  pictures: SignedPicture[];
  pictureCount: number;
  /** The newest caption among the new photos. */
  caption: string | undefined;
  details: CardDetail[];
}

const MAX_DETAILS = 3;
const SHOWN_WITH_COVER: ChangeKind[] = ['joined', 'lost', 'found'];

const DETAILS: Partial<Record<ChangeKind, [icon: IconName, one: string, many: string]>> = {
  video: ['videocam-outline', 'Video', 'Videos'],
  caption: ['image-outline', 'Caption', 'Captions'],
  achievement: ['trophy-outline', 'Milestone', 'Milestones'],
  achievementEdit: ['trophy-outline', 'Milestone', 'Milestones'],
  health: ['medkit-outline', 'Health', 'Health'],
  healthEdit: ['medkit-outline', 'Health', 'Health'],
  trick: ['star-outline', 'Trick', 'Tricks'],
  habit: ['repeat-outline', 'Habit', 'Habits'],
  trait: ['happy-outline', 'Trait', 'Traits'],
  bio: ['reader-outline', 'Bio', 'Bio'],
};

/** What a card shows around its sentence: the photos, and rows for what the sentence only counts or cannot open. */
export function cardContents({ pet, changes, text: sentence }: FeedCard): CardContents {
  const told = changes;
  const lead = told[0]?.kind;

  const details = told.flatMap(({ kind, labels }) => {
    const look = DETAILS[kind];
    const opensElsewhere = sectionOf(kind) !== undefined && sectionOf(kind) !== sectionOf(lead);
    const isSaid = labels.every((label) => sentence.includes(label));
    if (!look || labels.length === 0 || (isSaid && !opensElsewhere)) return [];
    const [icon, one, many] = look;
    const text = (kind === 'trait' ? labels.map(traitName) : labels).join(' · ');
    return [{ kind, icon, title: labels.length === 1 ? one : many, text }];
  });

  const byId = new Map(changes.flatMap(({ pictures }) => pictures).map((picture) => [picture.id, picture]));
  const cover = pet.cover && lead && SHOWN_WITH_COVER.includes(lead) ? [pet.cover] : [];
  const pictures = byId.size > 0 ? [...byId.values()] : cover;
  const photos = changes.find(({ kind }) => kind === 'photo');
  return {
    lead,
    pictures,
    pictureCount: Math.max(photos?.count ?? 0, pictures.length),
    caption: photos?.labels[0],
    details: details.slice(0, MAX_DETAILS),
  };
}
