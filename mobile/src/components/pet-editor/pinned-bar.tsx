import { completenessOf, type PetProfile } from '@pet-social/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { PercentStrip } from '@/components/completeness/percent-strip';
import { draftFacts, type PetForm } from './pet-form';

function outlook(saved: number, draft: number): string {
  if (draft < saved) return `Down ${saved - draft}% from ${saved}% if you save`;
  if (draft > saved) return `Up ${draft - saved}% when you save`;
  return draft === 100 ? 'Everything is filled in' : 'The bar moves as you type';
}

/** The percent that saving would give. It alone watches the whole form, so a keystroke redraws little else. */
export function PinnedBar({ form, pet }: { form: PetForm; pet: PetProfile }): ReactElement {
  const percent = completenessOf(draftFacts(pet, useWatch({ control: form.control })));
  const saved = pet.completeness;
  return <PercentStrip percent={percent} note={outlook(saved, percent)} falling={percent < saved} />;
}
