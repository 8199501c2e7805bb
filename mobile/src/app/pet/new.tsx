import { petFields, type OwnerSummary } from '@pet-social/domain';
import { Screen } from '@pet-social/kit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ReadState } from '@/components/common/read-state';
import { PetEditor } from '@/components/pet-editor/pet-editor';
import { typedFields } from '@/components/pet-editor/pet-form';
import { PhotoRow } from '@/components/pet-editor/photo-row';
import { useMe } from '@/data/me';
import { blankPet, createPet } from '@/data/pets';
import { uploadCover } from '@/data/uploads';
import type { PickedFile } from '@/lib/device/picker';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { newId } from '@/lib/new-id';

const TITLE = 'New pet';

function NewPet({ owner }: { owner: OwnerSummary }): ReactElement {
  const [blank] = useState(() => blankPet(newId(), owner));
  const [photo, setPhoto] = useState<PickedFile | null>(null);
  const form = useValidatedForm({
    schema: petFields,
    defaultValues: typedFields(blank),
    mode: 'onChange',
    async save(fields) {
      await createPet.submit({ body: { id: blank.id, ...fields } });
      if (photo) await uploadCover(blank, photo);
      router.replace(`/pet/${blank.id}`);
    },
  });
  return (
    <PetEditor
      title={TITLE}
      form={form}
      pet={{ ...blank, coverMediaId: photo?.id ?? null }}
      focus="name"
      photo={<PhotoRow photo={photo} onChange={setPhoto} />}
    />
  );
}

export default function NewPetScreen(): ReactElement {
  const me = useMe();
  if (me.data) return <NewPet owner={me.data} />;
  return (
    <Screen back title={TITLE}>
      <ReadState read={me} />
    </Screen>
  );
}
