import type { HealthEntryType } from '@pet-social/domain';
import type { IconName } from '@pet-social/kit';

export const ENTRY_TYPES: Record<HealthEntryType, { label: string; icon: IconName }> = {
  vet_visit: { label: 'Vet visit', icon: 'medkit-outline' },
  vaccination: { label: 'Vaccination', icon: 'shield-checkmark-outline' },
  milestone: { label: 'Health milestone', icon: 'flag-outline' },
};

export const ENTRY_TYPE_OPTIONS = Object.entries(ENTRY_TYPES).map(([value, { label }]) => ({
  value: value as HealthEntryType,
  label,
}));
