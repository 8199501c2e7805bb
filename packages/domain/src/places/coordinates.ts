import { geoPoint, type GeoPoint } from '../common/fields';
import { hasLink, readMapLink } from './map-links';

type CoordinateReading = { point: GeoPoint; problem?: undefined } | { point?: undefined; problem: string };

/** One of the two coordinates, as it was written. */
interface Angle {
  axis: keyof GeoPoint | undefined;
  hemisphere: string | undefined;
  hasMinus: boolean;
  hasDegreeMark: boolean;
  /** Degrees, then any minutes and seconds. */
  parts: number[];
}

const PROBLEMS = {
  unreadable: 'Give a map link, or a latitude and a longitude such as 48.8584, 2.2945. A place’s name won’t work.',
  comma: 'A comma here could be a decimal mark or a separator. Put a space between latitude and longitude.',
  split: 'It isn’t clear where the latitude ends. Put a semicolon after it, and mark degrees with °.',
  letterO: 'O means east in some languages and west in others. Use E or W.',
  minusAndLetter: 'A minus sign together with N, S, E or W can be read two ways. Use one or the other.',
  sameAxis: 'One coordinate must be north or south, and the other east or west.',
  sixty: 'Minutes and seconds must be below 60.',
};

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const TOKENS = new RegExp(String.raw`[+-]?${NUMBER}[°'"]?|LAT|LNG|\S`, 'g');
const ANGLE = new RegExp(
  `^(?:(LAT|LNG) )?(?:([NSEW]) )?([+-]?)(${NUMBER})(°?)(?: (${NUMBER})'?(?: (${NUMBER})"?)?)?(?: ([NSEW]))?$`,
);
/** Far beyond any pair of coordinates. */
const MAX_CHARACTERS = 200;

function normalize(typed: string): string {
  return typed
    .replace(/[º˚]/g, '°')
    .replace(/[’‘′´]/g, "'")
    .replace(/[”“″]|''/g, '"')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/LATITUDE/g, 'LAT')
    .replace(/LONGITUDE|LONG?/g, 'LNG')
    .replace(/[()[\]:=\u200b-\u200f\u202a-\u202e]/g, ' ')
    .replace(/\s+([°'"])/g, '$1')
    .trim();
}

/** With no decimal point in sight, a comma between digits is a decimal mark. Undefined if that is ambiguous. */
function withDecimalPoints(text: string): string | undefined {
  if (text.includes('.')) return text;
  const paired = text.replace(/^([+-]?\d+,\d+),(\d+,\d+)$/, '$1;$2');
  if (/\d,\d+,\d|^[+-]?\d+,\d+$/.test(paired)) return undefined;
  return paired.replace(/(\d),(\d)/g, '$1.$2');
}

function readAngle(tokens: string[]): Angle | undefined {
  const [, label, before, sign, degrees, mark, minutes, seconds, after] = ANGLE.exec(tokens.join(' ')) ?? [];
  const parts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  if (!degrees || (before && after) || parts.slice(0, -1).some((part) => part.includes('.'))) return undefined;
  const hemisphere = before ?? after;
  const named = hemisphere ?? label;
  return {
    axis: named === undefined ? undefined : ['N', 'S', 'LAT'].includes(named) ? 'lat' : 'lng',
    hemisphere,
    hasMinus: sign === '-',
    hasDegreeMark: mark === '°',
    parts: parts.map(Number),
  };
}

/** Every way of cutting the text into two angles. */
function pairsIn(text: string): [Angle, Angle][] {
  const tokens = text.match(TOKENS) ?? [];
  return tokens.flatMap((token, cut): [Angle, Angle][] => {
    const first = readAngle(tokens.slice(0, cut));
    const second = readAngle(tokens.slice(',;/'.includes(token) ? cut + 1 : cut));
    return first && second ? [[first, second]] : [];
  });
}

function writtenAlike([first, second]: [Angle, Angle]): boolean {
  return first.parts.length === second.parts.length || (first.hasDegreeMark && second.hasDegreeMark);
}

function degreesOf({ parts, hasMinus, hemisphere }: Angle): number {
  const size = parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  return hasMinus || hemisphere === 'S' || hemisphere === 'W' ? -size : size;
}

function pointOf(pair: [Angle, Angle]): CoordinateReading {
  const [first, second] = pair;
  if (pair.some(({ hasMinus, hemisphere }) => hasMinus && hemisphere)) return { problem: PROBLEMS.minusAndLetter };
  if (pair.some(({ parts }) => parts.slice(1).some((part) => part >= 60))) return { problem: PROBLEMS.sixty };
  if (first.axis && first.axis === second.axis) return { problem: PROBLEMS.sameAxis };
  const [lat, lng] = first.axis === 'lng' || second.axis === 'lat' ? [second, first] : pair;
  const checked = geoPoint.safeParse({ lat: degreesOf(lat), lng: degreesOf(lng) });
  if (checked.success) return { point: checked.data };
  return { problem: checked.error.issues.map(({ message }) => message).join(' ') };
}

/** Reads coordinates as people copy them, or from a map's link. What could name two places is refused, never guessed. */
export function readCoordinates(typed: string): CoordinateReading {
  if (hasLink(typed)) {
    const link = readMapLink(typed);
    return 'problem' in link ? link : readCoordinates(link.coordinates);
  }
  if (typed.length > MAX_CHARACTERS) return { problem: PROBLEMS.unreadable };
  const text = withDecimalPoints(normalize(typed));
  if (text === undefined) return { problem: PROBLEMS.comma };
  if (/(^|[^A-Z])O([^A-Z]|$)/.test(text)) return { problem: PROBLEMS.letterO };

  const pairs = pairsIn(text);
  const [pair, rival] = pairs.filter(writtenAlike);
  if (pair && !rival) return pointOf(pair);
  return { problem: pairs.length > 0 ? PROBLEMS.split : PROBLEMS.unreadable };
}

/** "48.8584° N, 2.2945° E", to about ten centimetres. */
export function formatCoordinates({ lat, lng }: GeoPoint): string {
  const size = (degrees: number): number => Number(Math.abs(degrees).toFixed(6));
  return `${size(lat)}° ${lat < 0 ? 'S' : 'N'}, ${size(lng)}° ${lng < 0 ? 'W' : 'E'}`;
}
