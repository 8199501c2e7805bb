import { completenessOf, type PetProfile } from '@pet-social/domain';
import { ProgressBar, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { percentTone } from '@/components/pets/small-bar';
import { SpokenPercent } from '@/components/completeness/spoken-percent';
import { draftFacts, type PetForm } from './pet-form';

function outlook(saved: number, draft: number): string {
  if (draft < saved) return `Down ${saved - draft}% from ${saved}% if you save`;
  if (draft > saved) return `Up ${draft - saved}% when you save`;
  return draft === 100 ? 'Everything is filled in' : 'The bar moves as you type';
}

/** The percent that saving would give. It alone watches the whole form, so a keystroke redraws little else. */
export function PinnedBar({ form, pet }: { form: PetForm; pet: PetProfile }): ReactElement {
  const facts = draftFacts(pet, useWatch({ control: form.control }));
  const percent = completenessOf(facts);
  const tone = percent < pet.completeness ? 'caution' : percentTone(percent);
  return (
    <View className="flex-row items-center gap-3 rounded-inset border border-hairline bg-card px-3 py-2">
      <Text aria-hidden variant="heading" tone={tone} className="min-w-14 tabular-nums">
        {percent}%
      </Text>
      <View className="flex-1 gap-1 pt-1">
        <ProgressBar percent={percent} label="Profile completeness" tone={tone} />
        <Text variant="note" tone={tone === 'caution' ? tone : 'soft'}>
          {outlook(pet.completeness, percent)}
        </Text>
      </View>
      <SpokenPercent percent={percent} />
    </View>
  );
}
