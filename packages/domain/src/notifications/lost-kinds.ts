import { actorName, petName, type KindDefinition, type NotificationFacts } from './kind-definition';

const reportPath = ({ report, refId }: NotificationFacts): string => `/lost/${report?.id ?? refId}`;

function lostText(facts: NotificationFacts, lost: string): string {
  const endings = {
    active: `is ${lost}`,
    found: `was ${lost}, and has been found`,
    expired: `was ${lost}. The report has ended`,
  };
  return `${petName(facts)} ${endings[facts.report?.state ?? 'active']}`;
}

export const LOST_KINDS = {
  pet_lost: {
    title: 'Lost pet',
    icon: 'warning',
    tone: 'alarm',
    urgent: true,
    switch: { group: 'Lost and found', label: 'A pet you follow is lost', caption: 'At once, even if you muted it' },
    text: (facts) => lostText(facts, 'lost'),
    path: reportPath,
  },
  lost_nearby: {
    title: 'Lost pet',
    icon: 'warning',
    tone: 'alarm',
    urgent: true,
    switch: { group: 'Lost and found', label: 'Lost pets nearby', caption: 'Within your alert radius' },
    text: (facts) => lostText(facts, 'lost near you'),
    path: reportPath,
  },
  sighting: {
    title: 'Sighting',
    icon: 'eye',
    tone: 'caution',
    urgent: true,
    switch: { group: 'Lost and found', label: 'Sightings', caption: 'Someone has seen your lost pet' },
    text: (facts) => `${actorName(facts)} reported a sighting of ${petName(facts)}`,
    path: (facts) => `${reportPath(facts)}?sighting=${facts.refId}`,
  },
  pet_found: {
    title: 'Found',
    icon: 'home',
    tone: 'good',
    urgent: true,
    switch: { group: 'Lost and found', label: 'Pets found', caption: 'A lost pet that you heard about is back home' },
    text: (facts) => `${petName(facts)} has been found${facts.details?.sighted ? '. Thank you for your sighting' : ''}`,
    path: reportPath,
  },
  report_expiring: {
    title: 'Lost report',
    icon: 'time',
    tone: 'caution',
    urgent: false,
    switch: { group: 'Lost and found', label: 'Report reminders', caption: 'Your lost report is about to end' },
    text: (facts) =>
      `The lost report for ${petName(facts)} ${facts.report?.state === 'active' ? 'ends soon. Renew it if you are still looking' : 'has ended'}`,
    path: reportPath,
  },
} as const satisfies Record<string, KindDefinition>;
