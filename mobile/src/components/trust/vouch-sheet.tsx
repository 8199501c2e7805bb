import { howKnown, MAX_REFERENCE_LENGTH, vouchInput, type OwnerProfile } from '@pet-social/domain';
import { Button, Chip, ChipRow, Field, Sheet, Text } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FormSubmit, FormText } from '@/components/common/form-parts';
import { OwnerLine } from '@/components/owners/owner-line';
import { showOutcome } from '@/data/queue/show-outcome';
import { giveVouch, withdrawVouch } from '@/data/vouches';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { Fact } from './trust-facts';
import { HOW_KNOWN_TITLES } from './trust-wording';

export function VouchSheet({ owner, onClose }: { owner: OwnerProfile; onClose: () => void }): ReactElement {
  const { id, handle } = owner;
  // Kept from when the sheet opened, because the profile shows a new vouch before the server has accepted it.
  const [earlier] = useState(owner.yourVouch);
  const form = useValidatedForm({
    schema: vouchInput,
    defaultValues: { howKnown: earlier?.howKnown ?? null, note: earlier?.note ?? '' },
    guarded: false,
    async save(body) {
      const outcome = await giveVouch.submit({ params: { id }, body });
      void showOutcome(outcome, { saved: earlier ? 'Your vouch is updated.' : `You vouched for @${handle}.` });
      onClose();
    },
  });
  const { value: answer, onChange: setAnswer } = useController({ control: form.control, name: 'howKnown' }).field;

  function withdraw(): void {
    void showOutcome(withdrawVouch.queue({ params: { id } }), { saved: `Vouch withdrawn. @${handle} isn’t notified.` });
    onClose();
  }

  return (
    <Sheet open title={earlier ? `Your vouch for @${handle}` : `Vouch for @${handle}`} onClose={onClose}>
      <View className="flex-row">
        <OwnerLine owner={owner} />
      </View>
      <Text>A vouch tells others that you know this person and would trust them with a pet.</Text>
      <Field label="How do you know them? (optional)">
        <ChipRow>
          {howKnown.options.map((option) => (
            <Chip
              key={option}
              label={HOW_KNOWN_TITLES[option]}
              selected={option === answer}
              onPress={() => setAnswer(option === answer ? null : option)}
            />
          ))}
        </ChipRow>
      </Field>
      <FormText
        form={form}
        name="note"
        label="Reference (optional)"
        hint="What have you seen of them with animals?"
        multiline
        max={MAX_REFERENCE_LENGTH}
      />
      <View className="gap-2">
        <Fact icon="eye-outline" text="It’s public. Every member can see that you vouched, and what you say here." />
        <Fact icon="arrow-undo-outline" text="You can withdraw it at any time, and they won’t be notified." />
      </View>
      <View className="gap-2">
        <FormSubmit form={form} label={earlier ? 'Save' : 'Vouch publicly'} />
        {earlier && <Button variant="outlined" label="Withdraw vouch" onPress={withdraw} />}
      </View>
    </Sheet>
  );
}
