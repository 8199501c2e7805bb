import { Icon, IconButton, Pressable, Text } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PickerSheet } from '@/components/media/picker-sheet';
import { Picture } from '@/components/media/picture';
import type { PickedFile } from '@/lib/device/picker';

interface PhotoRowProps {
  photo: PickedFile | null;
  onChange: (photo: PickedFile | null) => void;
}

/** The first photo of a pet that is not saved yet. */
export function PhotoRow({ photo, onChange }: PhotoRowProps): ReactElement {
  const [picking, setPicking] = useState(false);
  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        onPress={() => setPicking(true)}
        className="flex-1 flex-row flex-wrap items-center gap-x-4 gap-y-2 rounded-inset active:opacity-80"
      >
        {photo ? (
          <Picture picture={photo} size="tile" className="h-20 w-20 rounded-full" />
        ) : (
          <View className="h-20 w-20 items-center justify-center rounded-full border border-dashed border-outline bg-raised">
            <Icon name="camera-outline" size={28} tone="action" />
          </View>
        )}
        <View className="max-w-full">
          <Text variant="strong" tone="action">
            {photo ? 'Change the photo' : 'Add a photo'}
          </Text>
          <Text variant="note">{photo ? 'It becomes the cover.' : 'Optional.'}</Text>
        </View>
      </Pressable>
      {photo && <IconButton icon="close" tone="quiet" label="Remove the photo" onPress={() => onChange(null)} />}
      {picking && <PickerSheet title="Photo" onPicked={onChange} onClose={() => setPicking(false)} />}
    </View>
  );
}
