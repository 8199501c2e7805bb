import * as z from 'zod';
import { signedPicture } from '../media/picture';

/** A follower is notified of a pet once in this time, and a card gathers this much of its changes. */
export const CHANGE_WINDOW_HOURS = 6;

/** How many labels and pictures a group of changes carries. */
export const MAX_SHOWN_CHANGES = 4;

/** How much of a new bio a card quotes, in code points. */
export const BIO_EXCERPT_LENGTH = 160;

/** The most important first. What each kind says and opens is in `change-kinds.ts`. */
// prettier-ignore
export const changeKind = z.enum([
  'died', 'lost', 'found', 'joined', 'name', 'achievement', 'photo', 'video', 'trick', 'health', 'habit', 'trait',
  'cover', 'bio', 'species', 'breed', 'sex', 'birthDate',
  'caption', 'achievementEdit', 'healthEdit', 'trickEdit', 'habitEdit', 'lostEdit',
]);
export type ChangeKind = z.infer<typeof changeKind>;

/** All the visible changes of one kind on a card or in a notification. */
export const changeGroup = z.object({
  kind: changeKind,
  count: z.number(),
  /** The newest few tricks, habits, trait keys, titles or captions, the start of the bio, or the new name. */
  labels: z.array(z.string()),
  /** The newest few photos. For a video, its smaller sizes are its poster. */
  pictures: z.array(signedPicture),
  /** For `name`: what the pet was called before. */
  formerName: z.string().optional(),
  /** For changes to gallery items: the newest of them. */
  mediaId: z.string().optional(),
  /** For `lost`: the report, while it is active. */
  activeReportId: z.string().optional(),
});
export type ChangeGroup = z.infer<typeof changeGroup>;

/** One thing that a save changed. Naming its item lets the change vanish when the item does. */
export interface PetChange {
  kind: ChangeKind;
  /** The trick, habit, trait key or name. */
  label?: string;
  /** The label that this one replaces. */
  previous?: string;
  mediaId?: string;
  achievementId?: string;
  healthEntryId?: string;
}
