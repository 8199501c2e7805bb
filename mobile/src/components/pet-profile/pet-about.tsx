import { traitName, withoutBlanksOrRepeats, type PetProfile } from '@pet-social/domain';
import { Card, Chip, ChipRow, Icon, Text, type IconName } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Landmark } from './landmark';

function Phrases({ label, icon, items }: { label: string; icon: IconName; items: string[] }): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label" role="heading" aria-level={2}>
        {label}
      </Text>
      {items.map((item) => (
        <View key={item} className="flex-row gap-2">
          <View className="pt-1">
            <Icon name={icon} size={16} tone="action" />
          </View>
          <Text className="flex-1">{item}</Text>
        </View>
      ))}
    </View>
  );
}

/** Bio, traits, habits and tricks. What the owner has not filled in is left out. */
export function PetAbout({ pet }: { pet: PetProfile }): ReactElement | null {
  const { bio, traits } = pet;
  // Release 1.0.0 stored phrases that have nothing to see.
  const habits = withoutBlanksOrRepeats(pet.habits);
  const tricks = withoutBlanksOrRepeats(pet.tricks);
  if (!bio && traits.length + habits.length + tricks.length === 0) return null;
  return (
    <Card>
      <View className="gap-4">
        {bio !== '' && (
          <Landmark name="bio">
            <Text selectable>{bio}</Text>
          </Landmark>
        )}
        {traits.length > 0 && (
          <Landmark name="traits">
            <ChipRow>
              {traits.map((trait) => (
                <Chip key={trait} label={traitName(trait)} />
              ))}
            </ChipRow>
          </Landmark>
        )}
        {habits.length > 0 && (
          <Landmark name="habits">
            <Phrases label="Habits" icon="repeat-outline" items={habits} />
          </Landmark>
        )}
        {tricks.length > 0 && (
          <Landmark name="tricks">
            <Phrases label="Tricks" icon="star-outline" items={tricks} />
          </Landmark>
        )}
      </View>
    </Card>
  );
}
