import { counted, isolate, type PetProfile } from '@pet-social/domain';
import { Button, MenuGroup, MenuRow, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CoverUploadNotice } from '@/components/completeness/cover-upload-notice';
import { Portrait } from '@/components/completeness/portrait';
import { stepIcon } from '@/components/completeness/steps';
import { useCelebration } from '@/components/completeness/use-celebration';
import { useSharePet } from '@/components/follows/share-pet-button';
import { leaveForProfile } from '@/components/pets/leave-for-profile';
import { PetAvatar } from '@/components/pets/pet-avatar';
import { stepsFor } from '@/data/completeness';
import { RunHeading } from './run-heading';
import { RunPage } from './run-page';
import type { Run } from './use-run';

function summary(pet: PetProfile, { waiting, coverUpload }: Run): string {
  if (waiting) return 'Your answers are waiting on this device, and go as soon as they can.';
  if (coverUpload) return 'Your answers are saved.';
  if (pet.completeness === 100) return 'Everything is filled in. You can still edit anything, any time.';
  return 'That is all for now. What you skipped won’t be asked again unless you take it up.';
}

export function RunEnd({ pet, run }: { pet: PetProfile; run: Run }): ReactElement {
  const celebrating = useCelebration(pet);
  const next = run.nextPet;
  const missing = run.rows.filter(({ part, earned }) => !earned && !(part === 'cover' && run.coverUpload));
  const share = useSharePet(pet.id);
  const footer = (
    <View className="flex-row gap-3">
      <Button variant="outlined" label="Share" aria-label={`Share ${pet.name}`} className="grow" onPress={share} />
      <Button label="Done" className="grow-[4]" onPress={() => leaveForProfile(pet.id)} />
    </View>
  );
  return (
    <RunPage footer={footer}>
      <View className="items-center gap-1">
        <Portrait pet={pet} confetti={celebrating} />
        <RunHeading text={`${isolate(pet.name)} is at ${pet.completeness}%`} className="text-center" />
        <Text tone="soft" className="text-center">
          {summary(pet, run)}
        </Text>
      </View>
      {run.coverUpload && <CoverUploadNotice upload={run.coverUpload} />}
      <MenuGroup>
        {next && (
          <MenuRow
            leading={<PetAvatar pet={next} />}
            label={`Next: ${isolate(next.name)}`}
            caption={`${next.completeness}% · ${counted(stepsFor(next).length, 'step')} to go`}
            onPress={() => router.replace(`/pet/${next.id}/guide`)}
          />
        )}
        <MenuRow
          icon="git-network-outline"
          label="Add a littermate"
          caption="Same species, breed, age and parents"
          onPress={() => router.replace(`/pet/${pet.id}/littermate`)}
        />
      </MenuGroup>
      {missing.length > 0 && (
        <MenuGroup label="Take up again">
          {missing.map(({ part, title, points }) => (
            <MenuRow
              key={part}
              icon={stepIcon(part)}
              tone="soft"
              label={`${title}, +${points}%`}
              onPress={() => run.ask(part)}
            />
          ))}
        </MenuGroup>
      )}
    </RunPage>
  );
}
