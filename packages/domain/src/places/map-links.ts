// Finds the coordinates that a map's link holds in its own text. Nothing is fetched.

const GEO_URI = /\bgeo:/i;
/** Other maps may put the longitude first, so only these are read. */
const KNOWN_MAP = /\b(google\.[a-z.]+\/maps|maps\.google\.[a-z.]+|maps\.apple\.com|openstreetmap\.org|osm\.org)\b/i;
const SHORT_LINK = /\b(goo\.gl|g\.co|share\.google|maps\.apple(\.com)?\/p|(osm|openstreetmap)\.org\/go)\//i;

const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = `${NUMBER}, ?${NUMBER}`;
const parameter = (names: string): string => `[?&](?:${names})=(?:loc: ?)?${PAIR}(?![\\d.]| *[a-z])`;

/** Each captures a latitude and a longitude. A link's pin comes before the centre of its view. */
const PLACES = [
  // Google lists earlier places first.
  `.*!3d${NUMBER}!4d${NUMBER}`,
  `(?=.*[?&]mlat=${NUMBER})(?=.*[?&]mlon=${NUMBER})`,
  parameter('q|query|coordinate|marker|daddr|destination'),
  `/(?:place|search)/${PAIR}`,
  `/place/([\\d°'".]+[NS]) ([\\d°'".]+[EW])`,
  parameter('ll'),
  // Android writes 0,0 for "wherever the query is".
  `geo: ?(?!0,0\\?)${PAIR}`,
  `/@${PAIR}`,
  `[#&]map=[\\d.]+/${NUMBER}/${NUMBER}`,
  `(?=.*[?&]lat=${NUMBER})(?=.*[?&]lon=${NUMBER})`,
  parameter('center|viewpoint|sll'),
].map((pattern) => new RegExp(pattern, 'i'));

/** Far beyond any map's link. */
const MAX_LENGTH = 2000;

const PROBLEMS = {
  short:
    'A short link doesn’t hold the place itself, and this app opens no links. Open it in your maps app, and copy the coordinates from there.',
  empty: 'That link holds no coordinates. In your maps app, press and hold the place, and copy its coordinates.',
  unknown: 'Only links from Google Maps, Apple Maps and OpenStreetMap can be read. Copy the coordinates themselves.',
};

export function hasLink(typed: string): boolean {
  return typed.includes('://') || [GEO_URI, KNOWN_MAP, SHORT_LINK].some((pattern) => pattern.test(typed));
}

/** Unlike `decodeURIComponent`, this takes a link that was cut off in the middle of an escape. */
function decoded(link: string): string {
  return link
    .replace(/%C2%B0/gi, '°')
    .replace(/%([2-7][\da-f])/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .replaceAll('+', ' ');
}

/** The coordinates in a link, as text. */
export function readMapLink(typed: string): { coordinates: string } | { problem: string } {
  if (SHORT_LINK.test(typed)) return { problem: PROBLEMS.short };
  if (!GEO_URI.test(typed) && !KNOWN_MAP.test(typed)) return { problem: PROBLEMS.unknown };
  const link = decoded(typed.slice(0, MAX_LENGTH));
  const [, lat, lng] = PLACES.map((place) => place.exec(link)).find(Boolean) ?? [];
  return lat && lng ? { coordinates: `${lat}; ${lng}` } : { problem: PROBLEMS.empty };
}
