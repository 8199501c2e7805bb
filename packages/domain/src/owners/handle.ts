import * as z from 'zod';
import { normalizeForSearch } from '../common/text';

const LENGTH = { min: 3, max: 20 };

/** How long a former handle leads to its owner, and is kept from everyone else. */
export const FORMER_HANDLE_DAYS = 365;

export const HANDLE_TAKEN = 'That handle is taken. Try another.';
export const HANDLE_RESERVED = 'That handle could pass for the people who run this server. Try another.';

export const ownerHandle = z
  .string(`A handle is ${LENGTH.min} to ${LENGTH.max} characters: letters a–z, digits or _.`)
  .trim()
  .toLowerCase()
  .overwrite((typed) => typed.replace(/^@/, ''))
  .regex(new RegExp(`^[a-z0-9_]{${LENGTH.min},${LENGTH.max}}$`));

const LOOKALIKES: Record<string, string> = { a: 'a4', e: 'e3', i: 'il1', l: 'il1', o: 'o0', s: 's5', t: 't7' };

const anyOf = (words: string): string =>
  `(?:${words.replace(/[aeilost]/g, (letter) => `[${LOOKALIKES[letter]}]`).replaceAll(' ', '|')})`;

/** These name the staff whatever stands beside them. */
const TITLES = 'admin administrator moderator moderation operator petsocial sysadmin';
/** These do so only alone or with filler, which leaves `emotional_support_pig` and `staffy` free. */
const ROLES = 'abuse help helpdesk mod official root safety security staff support system team';
const FILLER = anyOf('the real app pet social profile hq desk head chief site customer community trust and');

const STAFF = `${anyOf(`${TITLES} ${ROLES}`)}s?`;
const HAS_TITLE = new RegExp(`(?:^|[_\\d])${anyOf(TITLES)}s?(?:$|[_\\d])`);
const ONLY_STAFF_WORDS = new RegExp(`^(?:${FILLER}|\\d)*${STAFF}(?:${STAFF}|${FILLER}|\\d)*$`);

export function passesForStaff(handle: string): boolean {
  return HAS_TITLE.test(handle) || ONLY_STAFF_WORDS.test(handle.replaceAll('_', ''));
}

/** "Tomás Rivera" gives `tomas_rivera`. A name with too few Latin letters gives nothing. */
export function handleFromName(displayName: string): string | undefined {
  const words =
    normalizeForSearch(displayName)
      .replaceAll("'", '')
      .match(/[a-z0-9]+/g) ?? [];
  const handle = words.join('_').slice(0, LENGTH.max).replace(/_$/, '');
  return handle.length >= LENGTH.min && !passesForStaff(handle) ? handle : undefined;
}

/** What to offer in place of a handle that is taken, best first. */
export function numberedHandles(handle: string): string[] {
  const numbers = Array.from({ length: 98 }, (_, index) => String(index + 2));
  return numbers
    .map((number) => handle.slice(0, LENGTH.max - number.length) + number)
    .filter((numbered) => !passesForStaff(numbered));
}
