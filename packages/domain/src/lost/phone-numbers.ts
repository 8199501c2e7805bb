/** Dates, opening hours and coordinates have as many digits as a phone number. */
const OTHER_FIGURES = [
  /\d{4}-\d\d-\d\d/,
  /\d\d?[./-]\d\d?[./-](?:19|20)\d\d/,
  /\d\d?[.:]\d\d ?[-–] ?\d\d?[.:]\d\d/,
  /\d\d?:\d\d/,
  /\d\d?\.\d{4,}/,
].map(({ source }) => new RegExp(String.raw`(?<![\d.-])${source}(?![.-]?\d)`, 'g'));

/** Groups of digits, as in "+44 (0)20 7946-0958". The last has two or more, and is not the "10" of "10am". */
const DIGIT_GROUPS = /(?<![\w/=])\+?\(?(?:\d+(?:\) ?| ?\(|[ ./–-]| - ))*\d{2,}(?![\w@])/g;
const DIGITS = { min: 7, max: 15 };

export interface PhoneNumber {
  /** As it was written. */
  text: string;
  /** What a phone dials. */
  digits: string;
}

/** The phone numbers in free text. No country is known, so anything of the right shape and length counts. */
export function findPhoneNumbers(note: string): PhoneNumber[] {
  const rest = OTHER_FIGURES.reduce((text, figure) => text.replace(figure, '\n'), note.normalize('NFKC'));
  const found = new Map<string, PhoneNumber>();
  for (const [text] of rest.matchAll(DIGIT_GROUPS)) {
    // The bracketed zero is dialled only without the country code.
    const digits = text.replace(/^(\+\d+ ?)\(0\)/, '$1').replace(/[^\d+]/g, '');
    const { length } = digits.replace('+', '');
    if (length >= DIGITS.min && length <= DIGITS.max) found.set(digits, { text, digits });
  }
  return [...found.values()];
}
