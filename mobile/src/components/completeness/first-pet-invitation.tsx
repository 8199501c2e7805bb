import { Button, Card, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMe } from '@/data/me';

/** Shown only to a member who has no pet. */
export function FirstPetInvitation(): ReactElement | null {
  if (useMe().data?.petCount !== 0) return null;
  return (
    <Card tint="action">
      <View className="gap-1">
        <Text variant="subhead" role="heading" aria-level={2}>
          Who do you live with?
        </Text>
        <Text tone="soft">Any kind of animal can have a profile. A name and a species are enough to start.</Text>
      </View>
      <Button icon="add" label="Add your first pet" onPress={() => router.push('/pet/new')} />
    </Card>
  );
}
