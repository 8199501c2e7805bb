import { howKnown, type OwnerProfile } from '@pet-social/domain';
import { Button, Chip, ChipRow, Field, Sheet, showToast, Text } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FormSubmit } from '@/components/common/form-parts';
import { giveVouch, withdrawVouch } from '@/data/vouches';
import { useAction } from '@/lib/forms/use-action';
import { Fact } from './trust-facts';
import { HOW_KNOWN_TITLES } from './trust-wording';

export function VouchSheet({ owner, onClose }: { owner: OwnerProfile; onClose: () => void }): ReactElement {
  const { id, handle } = owner;
  // Kept from when the sheet opened, because the profile shows a new vouch before the server has accepted it.
  const [earlier] = useState(owner.yourVouch);
  const [answer, setAnswer] = useState(earlier?.howKnown ?? null);

  const save = useAction(async () => {
    await giveVouch.submit({ params: { id }, body: { howKnown: answer } });
    onClose();
  });

  function withdraw(): void {
    void withdrawVouch.queue({ params: { id } });
    showToast(`Vouch withdrawn. @${handle} isn’t notified.`);
    onClose();
  }

  return (
    <Sheet open title={earlier ? `Your vouch for @${handle}` : `Vouch for @${handle}`} onClose={onClose}>
      <Text>A vouch tells others that you know this person and would trust them with a pet.</Text>
      <View className="gap-2">
        <Fact
          icon="eye-outline"
          text="It’s public. Every member can see that you vouched, when, and your answer below."
        />
        <Fact icon="arrow-undo-outline" text="You can withdraw it at any time, and they won’t be notified." />
      </View>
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
      <View className="gap-2">
        <FormSubmit form={save} label={earlier ? 'Save' : 'Vouch publicly'} />
        {earlier && <Button variant="outlined" label="Withdraw vouch" onPress={withdraw} />}
      </View>
    </Sheet>
  );
}
