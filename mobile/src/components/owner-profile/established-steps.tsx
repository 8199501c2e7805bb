import { NEW_ACCOUNT_DAYS, newUntil, type OwnerProfile, type PetSummary } from '@pet-social/domain';
import { Button, Card, Icon, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDay } from '@/lib/format-date';

function Step({ done, text, caption }: { done: boolean; text: string; caption: string }): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Icon name={done ? 'checkmark-circle' : 'ellipse-outline'} size={22} tone={done ? 'good' : 'quiet'} />
      <View className="flex-1">
        <Text>{text}</Text>
        <Text variant="note">{done ? 'Done' : caption}</Text>
      </View>
    </View>
  );
}

/** For a member who is not established yet: what it takes, and how far they are. */
export function EstablishedSteps({ owner, pets }: { owner: OwnerProfile; pets: PetSummary[] }): ReactElement {
  const { isNew, createdAt, addressConfirmed } = owner;
  const hasProof = addressConfirmed || pets.some(({ cover }) => cover);
  const [pet] = pets;
  return (
    <Card label="Become established">
      <Text tone="soft">
        Your vouch counts already. Once you are established, it also helps to clear the hourglass from a friend’s badge.
      </Text>
      <Step
        done={!isNew}
        text={`Be a member for ${NEW_ACCOUNT_DAYS} days`}
        caption={`That will be on ${formatDay(newUntil(createdAt).toISOString())}`}
      />
      <Step done={hasProof} text="Give a pet a cover photo, or confirm your email address" caption="Either is enough" />
      {hasProof && !isNew && <Text variant="note">That is all. It takes effect within an hour.</Text>}
      {!hasProof && (
        <View className="flex-row flex-wrap gap-3">
          <Button
            variant="outlined"
            compact
            className="grow"
            label={pet ? 'Add a photo' : 'Add your pet'}
            onPress={() => router.push(pet ? `/pet/${pet.id}/cover` : '/pet/new')}
          />
          <Button
            variant="outlined"
            compact
            className="grow"
            label="Confirm email"
            onPress={() => router.push('/settings/email')}
          />
        </View>
      )}
    </Card>
  );
}
