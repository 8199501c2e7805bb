import { HANDLE_RESERVED, HANDLE_TAKEN, ownerHandle } from '@pet-social/domain';
import { Chip, ChipRow, Icon, TextField, type TextFieldProps } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useRecord } from '@/data/reads/use-record';
import type { ValidatedForm } from '@/lib/forms/use-validated-form';

const TYPING_PAUSE_MS = 300;

interface HandleFieldProps<Typed extends FieldValues, Checked extends FieldValues> extends Pick<
  TextFieldProps,
  'onSubmitEditing'
> {
  form: ValidatedForm<Typed, Checked>;
  /** The handle that the member has now, if any. */
  current?: string;
}

/** Says whether a handle is free as it is typed. Saving still decides, so a failed check shows nothing. */
export function HandleField<Typed extends FieldValues & { handle: string }, Checked extends FieldValues>(
  props: HandleFieldProps<Typed, Checked>,
): ReactElement {
  const { form, current, onSubmitEditing } = props;
  const { field, fieldState } = useController({ control: form.control, name: 'handle' as Path<Typed> });
  const { ref, value, onChange, onBlur } = field;
  const [settled] = useDebounce<string>(value, TYPING_PAUSE_MS);

  const handle = ownerHandle.safeParse(settled).data;
  const enabled = handle !== undefined && handle !== current;
  const check = useRecord('checkHandle', { params: { handle: handle ?? '' } }, { enabled });
  const { available, reserved, suggestion } = (enabled && settled === value && check.data) || {};
  const refusal = reserved ? HANDLE_RESERVED : HANDLE_TAKEN;
  const oldLinks = current ? ` Links to @${current} will still lead to you for a year.` : '';

  return (
    <View className="gap-2">
      <TextField
        ref={ref}
        label="Handle"
        icon="at"
        value={value}
        hint={
          available
            ? `@${handle} is available.${oldLinks}`
            : 'Your username: 3 to 20 letters, digits or _. Others find you by it.'
        }
        error={fieldState.error?.message ?? (available === false ? refusal : undefined)}
        trailing={<View className="w-8">{available && <Icon name="checkmark-circle" tone="good" />}</View>}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={onSubmitEditing}
      />
      {suggestion && (
        <ChipRow>
          <Chip label={`Use @${suggestion}`} onPress={() => onChange(suggestion)} />
        </ChipRow>
      )}
    </View>
  );
}
