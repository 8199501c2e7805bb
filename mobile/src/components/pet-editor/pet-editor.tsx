import type { CompletenessPart, PetProfile } from '@pet-social/domain';
import { Button, Card, Screen, type ScrollAreaHandle } from '@pet-social/kit';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { FormSubmit } from '@/components/common/form-parts';
import { BasicsFields, DetailsFields } from './basics-fields';
import { BioField } from './bio-field';
import { EditAudience } from './edit-audience';
import { PartTag } from './part-tag';
import type { PetForm } from './pet-form';
import { PhrasesField } from './phrases-field';
import { PinnedBar } from './pinned-bar';
import { TraitsField } from './traits-field';

interface PetEditorProps {
  title: string;
  form: PetForm;
  /** The pet as it is saved. */
  pet: PetProfile;
  /** The field to open at. */
  focus?: string;
  /** For a new pet: goes above the name, and all but the name and species wait behind a button. */
  photo?: ReactNode;
  /** Follows the last field. */
  children?: ReactNode;
}

export function PetEditor({ title, form, pet, focus, photo, children }: PetEditorProps): ReactElement {
  const scroll = useRef<ScrollAreaHandle>(null);
  const arrived = useRef(false);
  const [showsAll, setShowsAll] = useState(!photo);

  function arriveAt({ nativeEvent }: LayoutChangeEvent): void {
    if (!arrived.current) scroll.current?.scrollTo(nativeEvent.layout.y);
    arrived.current = true;
  }

  const section = (part: CompletenessPart, label: string, fields: ReactElement): ReactElement => (
    <Card
      label={label}
      badge={!pet.diedOn && <PartTag form={form} pet={pet} part={part} />}
      onLayout={part === focus ? arriveAt : undefined}
    >
      {fields}
    </Card>
  );

  return (
    <Screen
      back
      title={title}
      scrollRef={scroll}
      header={!pet.diedOn && <PinnedBar form={form} pet={pet} />}
      footer={
        <>
          {pet.followerCount > 0 && <EditAudience form={form} pet={pet} />}
          <FormSubmit form={form} label="Save" />
        </>
      }
    >
      {section(
        'basics',
        'Basics',
        <>
          {photo}
          <BasicsFields form={form} autoFocus={focus === 'name'} />
        </>,
      )}
      {showsAll ? (
        <>
          <Card label="Details">
            <DetailsFields form={form} />
          </Card>
          {section('bio', 'Bio', <BioField form={form} autoFocus={focus === 'bio'} />)}
          {section('traits', 'Traits', <TraitsField form={form} />)}
          {section('habits', 'Habits', <PhrasesField form={form} name="habits" autoFocus={focus === 'habits'} />)}
          {section('tricks', 'Tricks', <PhrasesField form={form} name="tricks" autoFocus={focus === 'tricks'} />)}
        </>
      ) : (
        <Button variant="plain" icon="chevron-down" label="Add breed, age and more" onPress={() => setShowsAll(true)} />
      )}
      {children}
    </Screen>
  );
}
