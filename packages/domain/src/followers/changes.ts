import * as z from 'zod';
import { signedPicture } from '../media/picture';

/** A follower is told of a pet once in this time, and a card gathers this much of its changes. */
export const CHANGE_WINDOW_HOURS = 6;

/** In the order that a sentence names them: the most newsworthy first. */
// prettier-ignore
export const changeKind = z.enum([
  'lost', 'found', 'joined', 'photo', 'video', 'achievement', 'trick', 'health', 'habit', 'trait',
  'name', 'cover', 'bio', 'species', 'breed', 'sex', 'birthDate', 'caption', 'achievementEdit', 'healthEdit', 'lostEdit',
]);
export type ChangeKind = z.infer<typeof changeKind>;

/** All the still visible changes of one kind in one window. */
export const changeGroup = z.object({
  kind: changeKind,
  count: z.number(),
  /** The newest few tricks, habits, trait keys, titles or captions, or the start of the bio. */
  labels: z.array(z.string()),
  /** The newest few photos. */
  pictures: z.array(signedPicture),
});
export type ChangeGroup = z.infer<typeof changeGroup>;

/** One thing that a save changed. Naming its item lets the change vanish when the item does. */
export interface PetChange {
  kind: ChangeKind;
  /** The trick, habit or trait key. */
  label?: string;
  mediaId?: string;
  achievementId?: string;
  healthEntryId?: string;
}
