import type { CompletenessPart, PetProfile } from '@pet-social/domain';
import { Card, Screen } from '@pet-social/kit';
import { useRef, type ReactElement, type ReactNode } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { FormSubmit } from '@/components/common/form-parts';
import { BasicsFields } from './basics-fields';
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
  /** Follows the last field. */
  children?: ReactNode;
}

export function PetEditor({ title, form, pet, focus, children }: PetEditorProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const arrived = useRef(false);

  function arriveAt({ nativeEvent }: LayoutChangeEvent): void {
    if (!arrived.current) scroll.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    arrived.current = true;
  }

  const section = (part: CompletenessPart, label: string, fields: ReactElement): ReactElement => (
    <Card
      label={label}
      badge={<PartTag form={form} pet={pet} part={part} />}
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
      header={<PinnedBar form={form} pet={pet} />}
      footer={
        <>
          {pet.followerCount > 0 && <EditAudience form={form} pet={pet} />}
          <FormSubmit form={form} label="Save" />
        </>
      }
    >
      {section('basics', 'Basics', <BasicsFields form={form} autoFocus={focus === 'name'} />)}
      {section('bio', 'Bio', <BioField form={form} autoFocus={focus === 'bio'} />)}
      {section('traits', 'Traits', <TraitsField form={form} />)}
      {section('habits', 'Habits', <PhrasesField form={form} name="habits" autoFocus={focus === 'habits'} />)}
      {section('tricks', 'Tricks', <PhrasesField form={form} name="tricks" autoFocus={focus === 'tricks'} />)}
      {children}
    </Screen>
  );
}
