import { PET_LIMITS } from '@pet-social/domain';
import { Icon, IconButton, Text } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FormText } from '@/components/common/form-parts';
import type { PetForm } from './pet-form';
import { useIdeas } from './use-ideas';

export function BioField({
  form,
  autoFocus,
  hint,
}: {
  form: PetForm;
  autoFocus: boolean;
  hint?: string;
}): ReactElement {
  const { bioPrompts } = useIdeas(form);
  const [turn, setTurn] = useState(0);
  // A browser would put the caret before a bio that is waiting to be finished.
  const [caret, setCaret] = useState(() => (autoFocus ? { start: form.getValues('bio')?.length ?? 0 } : undefined));
  return (
    <>
      <View className="flex-row items-center gap-2 rounded-inset bg-raised pl-3">
        <Icon name="bulb-outline" size={18} tone="leaf" />
        <Text variant="note" tone="bright" aria-live="polite" className="flex-1 py-2">
          {bioPrompts[turn % bioPrompts.length]}
        </Text>
        <IconButton icon="shuffle" label="Another prompt" tone="action" onPress={() => setTurn(turn + 1)} />
      </View>
      <FormText
        form={form}
        name="bio"
        label="Bio"
        hideLabel
        multiline
        hint={hint}
        max={PET_LIMITS.bio}
        autoFocus={autoFocus}
        selection={caret}
        onLayout={() => setCaret(undefined)}
      />
    </>
  );
}
