// Words for the fields and values of an edit's request, which can be of any kind.
const LABELS: Record<string, string> = {
  isPublic: 'Who can see it',
  speciesName: 'Species',
  speciesKey: 'Species',
  diedOn: 'Date of death',
  coverMediaId: 'Cover photo',
  mediaId: 'Photo',
  beforeMediaId: 'Before photo',
  afterMediaId: 'After photo',
  homeLat: 'Home area (latitude)',
  homeLng: 'Home area (longitude)',
  alertRadiusKm: 'Alert radius (km)',
};

/** `displayName` reads as "Display name". */
export function fieldLabel(name: string): string {
  const spaced = name.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return LABELS[name] ?? spaced.charAt(0).toUpperCase() + spaced.slice(1);
}

export function valueText(name: string, value: unknown): string {
  if (name === 'isPublic') return value ? 'Every member' : 'Only you';
  if (typeof value === 'boolean') return value ? 'On' : 'Off';
  return (Array.isArray(value) ? value.join(', ') : String(value ?? '')) || 'Nothing';
}
