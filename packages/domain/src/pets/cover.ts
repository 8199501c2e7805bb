import type { Media } from '../media/media';

export type CoverCandidate = Pick<Media, 'id' | 'kind' | 'purpose' | 'createdAt'>;

/** A video or a health photo is never a cover. */
export function canBeCover({ kind, purpose }: Pick<Media, 'kind' | 'purpose'>): boolean {
  return kind === 'photo' && purpose === 'gallery';
}

/** The cover of a pet that has none, or has just lost it: its newest gallery photo. */
export function nextCover<Item extends CoverCandidate>(media: readonly Item[]): Item | undefined {
  const order = ({ createdAt, id }: Item): string => `${createdAt} ${id}`;
  return media.filter(canBeCover).sort((one, other) => (order(one) < order(other) ? 1 : -1))[0];
}
