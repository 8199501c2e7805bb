import { findPhoneNumbers } from '@pet-social/domain';
import { Button, showToast, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

const MAX_CALL_BUTTONS = 3;

async function call(digits: string): Promise<void> {
  await Linking.openURL(`tel:${digits}`).catch(() => showToast('This device cannot make calls.', { tone: 'caution' }));
}

/** The owner's words, and a button for each phone number in them. */
export function ContactNote({ note, offersCalls }: { note: string; offersCalls: boolean }): ReactElement {
  const numbers = offersCalls ? findPhoneNumbers(note).slice(0, MAX_CALL_BUTTONS) : [];
  return (
    <>
      <View className="gap-0.5">
        <Text variant="label">Contact</Text>
        <Text selectable>{note}</Text>
      </View>
      {numbers.map(({ text, digits }) => (
        <Button
          key={digits}
          variant="outlined"
          icon="call-outline"
          label={`Call ${text}`}
          onPress={() => call(digits)}
        />
      ))}
    </>
  );
}
