import { Field, Icon, IconButton, Pressable, Text } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod';
import type { PhotoValue } from '@/data/uploads';
import { PickerSheet } from './picker-sheet';
import { Picture } from './picture';

export const photoValue = z.custom<PhotoValue>();

interface PhotoFieldProps<Typed extends FieldValues, Checked> {
  control: Control<Typed, unknown, Checked>;
  name: FieldPathByValue<Typed, PhotoValue>;
  label: string;
}

/** A form's square for one photo. Nothing is uploaded until the form is saved. */
export function PhotoField<Typed extends FieldValues, Checked>(props: PhotoFieldProps<Typed, Checked>): ReactElement {
  const { control, name, label } = props;
  const { field } = useController({ control, name });
  const photo: PhotoValue = field.value;
  const [picking, setPicking] = useState(false);
  return (
    <View className="flex-1">
      <Field label={label}>
        <View>
          <Pressable
            role="button"
            aria-label={`${photo ? 'Change' : 'Add'} ${label.toLowerCase()}`}
            onPress={() => setPicking(true)}
            className="aspect-square items-center justify-center gap-1 overflow-hidden rounded-inset border border-outline bg-raised active:opacity-80"
          >
            {photo ? (
              <Picture picture={photo} size="tile" className="h-full w-full" />
            ) : (
              <>
                <Icon name="camera-outline" size={28} tone="action" />
                <Text variant="note" tone="action">
                  Add
                </Text>
              </>
            )}
          </Pressable>
          {photo && (
            <IconButton
              icon="close"
              label={`Remove ${label.toLowerCase()}`}
              className="absolute right-1 top-1 bg-page/85"
              onPress={() => field.onChange(null)}
            />
          )}
        </View>
      </Field>
      {picking && <PickerSheet title={label} onPicked={field.onChange} onClose={() => setPicking(false)} />}
    </View>
  );
}
