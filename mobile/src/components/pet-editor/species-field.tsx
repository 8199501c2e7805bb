import { normalizeForSearch, PET_LIMITS, type Species } from '@pet-social/domain';
import { Chip, ChipRow } from '@pet-social/kit';
import { useEffect, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FormText } from '@/components/common/form-parts';
import { useSpeciesMatches } from '@/data/species';
import type { PetForm } from './pet-form';

const MAX_OFFERED = 5;

export function SpeciesField({ form }: { form: PetForm }): ReactElement {
  const { field: name, fieldState } = useController({ control: form.control, name: 'speciesName' });
  const { value: key, onChange: setKey } = useController({ control: form.control, name: 'speciesKey' }).field;
  const matches = useSpeciesMatches(name.value);
  const typedInFull = matches.find((match) => normalizeForSearch(match.name) === normalizeForSearch(name.value))?.key;

  // Typing a listed name in full is as good as picking it.
  useEffect(() => {
    if (typedInFull && fieldState.isDirty) setKey(typedInFull);
  }, [typedInFull, fieldState.isDirty, setKey]);

  function type(text: string): void {
    name.onChange(text);
    if (normalizeForSearch(text) !== normalizeForSearch(name.value)) setKey(null);
  }

  function pick(species: Species): void {
    name.onChange(species.name);
    setKey(species.key);
  }

  const offered = key ? [] : matches.slice(0, MAX_OFFERED);
  return (
    <View className="gap-2">
      <FormText
        form={form}
        name="speciesName"
        label="Species"
        icon={key ? 'checkmark-circle-outline' : 'search-outline'}
        hint={key ? undefined : 'Pick from the list, or keep your own words.'}
        max={PET_LIMITS.species}
        autoCorrect={false}
        enterKeyHint="next"
        onChangeText={type}
        onSubmitEditing={() => form.setFocus('breed')}
      />
      {offered.length > 0 && (
        <ChipRow>
          {offered.map((species) => (
            <Chip key={species.key} label={species.name} onPress={() => pick(species)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
