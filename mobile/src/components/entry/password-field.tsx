import { IconButton } from '@pet-social/kit';
import { useState, type ComponentProps, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormText } from '../common/form-parts';

export function PasswordField<Typed extends FieldValues, Checked extends FieldValues>(
  props: ComponentProps<typeof FormText<Typed, Checked>>,
): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <FormText
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide what I type' : 'Show what I type'}
          tone="soft"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
