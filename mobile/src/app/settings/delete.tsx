import { askToConfirm, Card, Icon, Screen, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormSubmit } from '@/components/common/form-parts';
import { DownloadCard } from '@/components/settings/download-card';
import { deleteAccount } from '@/data/leaving';
import { useAction } from '@/lib/forms/use-action';

const WHAT_GOES = [
  'Your profile, badges and settings',
  'Your pets, with their photos, videos, milestones and health entries',
  'Their family links and lost reports',
  'Your follows, sightings and the vouches that you gave or received',
];

async function confirmAndDelete(): Promise<void> {
  const agreed = await askToConfirm({
    title: 'Delete your account for good?',
    message: 'Your profile, your pets and all their photos and records will go. This can’t be undone.',
    confirmLabel: 'Delete everything',
    destructive: true,
  });
  if (agreed) await deleteAccount();
}

export default function DeleteAccountScreen(): ReactElement {
  const deletion = useAction(confirmAndDelete);
  return (
    <Screen
      back
      title="Delete account"
      footer={<FormSubmit form={deletion} variant="alarm" label="Delete my account" />}
    >
      <Card label="What goes" tint="alarm">
        {WHAT_GOES.map((item) => (
          <View key={item} className="flex-row gap-3">
            <Icon name="close-circle-outline" size={22} tone="alarm" />
            <Text className="flex-1">{item}</Text>
          </View>
        ))}
      </Card>
      <DownloadCard label="Keep a copy first" />
      <Card label="When">
        <Text>
          Everything is hidden from other members at once, and erased from the server within 30 days. You can sign up
          again with the same email address, starting afresh.
        </Text>
      </Card>
    </Screen>
  );
}
