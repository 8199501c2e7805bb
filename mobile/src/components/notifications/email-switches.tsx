import type { EmailDigest, PrivateOwner } from '@pet-social/domain';
import { Segments, SwitchRow, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { updateMe } from '@/data/me';

const DIGESTS = [
  { value: 'off', label: 'Off' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
] as const;

const LATENESS: Record<EmailDigest, string> = {
  off: 'What you haven’t read, with pictures. No news, no email.',
  daily: 'What you haven’t read, up to a day late. No news, no email.',
  weekly: 'What you haven’t read, up to a week late. No news, no email.',
};

export const wantsEmail = (me: PrivateOwner): boolean => me.emailUrgent || me.emailDigest !== 'off';

function setUrgent(emailUrgent: boolean): void {
  void updateMe.queue(
    { body: { emailUrgent } },
    { label: `Switch ${emailUrgent ? 'on' : 'off'} emails about lost pets` },
  );
}

function setDigest(emailDigest: EmailDigest): void {
  void updateMe.queue({ body: { emailDigest } }, { label: `Set the email summary to ${emailDigest}` });
}

export function EmailSwitches({ me }: { me: PrivateOwner }): ReactElement {
  return (
    <>
      <SwitchRow
        label="Email me about lost pets"
        caption="Lost, found and sightings, sent within about a minute."
        value={me.emailUrgent}
        onChange={setUrgent}
      />
      <View className="gap-2">
        <View>
          <Text>Email me a summary</Text>
          <Text variant="note">{LATENESS[me.emailDigest]}</Text>
        </View>
        <Segments
          role="radio"
          label="Email me a summary"
          options={DIGESTS}
          value={me.emailDigest}
          onChange={setDigest}
        />
      </View>
    </>
  );
}
