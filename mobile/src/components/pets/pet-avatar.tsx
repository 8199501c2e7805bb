import type { PetMention } from '@pet-social/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Picture, squareSize } from '@/components/media/picture';
import { Monogram } from './monogram';

interface PetAvatarProps {
  pet: Pick<PetMention, 'id' | 'name' | 'cover'>;
  size?: number;
}

export function PetAvatar({ pet, size = 40 }: PetAvatarProps): ReactElement {
  return (
    <View className="overflow-hidden rounded-full" style={{ width: size, height: size }}>
      {pet.cover ? (
        <Picture picture={pet.cover} size={squareSize(size)} className="flex-1" />
      ) : (
        <Monogram pet={pet} fontSize={size * 0.38} className="flex-1" />
      )}
    </View>
  );
}
