import { counted, type FeedCard } from '@pet-social/domain';
import { Icon, Pressable, Text, useReducedMotion } from '@pet-social/kit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Animated, Platform, View } from 'react-native';
import { setHearted } from '@/data/hearts';

const ROW = 'min-h-11 max-w-full flex-row items-center gap-2 rounded-control px-3';
const POP_FROM = 0.5;

function Words({ children, isLit }: { children: string; isLit?: boolean }): ReactElement {
  return (
    <Text variant="note" tone={isLit ? 'action' : 'soft'} className="shrink font-semibold">
      {children}
    </Text>
  );
}

function HeartButton({ card }: { card: FeedCard }): ReactElement {
  const { hearted, heartCount, pet } = card;
  const [scale] = useState(() => new Animated.Value(1));
  const still = useReducedMotion();

  function toggle(): void {
    setHearted(card, !hearted);
    if (hearted || still) return;
    scale.setValue(POP_FROM);
    Animated.spring(scale, { toValue: 1, friction: 4, useNativeDriver: Platform.OS !== 'web' }).start();
  }

  const action = hearted ? 'Take your heart back' : `Send a heart to ${pet.name}`;
  return (
    <Pressable
      role="button"
      aria-label={heartCount > 0 ? `${action}. ${counted(heartCount, 'heart')}` : action}
      onPress={toggle}
      className={`${ROW} active:bg-pressed`}
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        <Icon name={hearted ? 'heart' : 'heart-outline'} size={24} tone={hearted ? 'action' : 'soft'} />
      </Animated.View>
      <Words isLit={hearted}>{heartCount > 0 ? counted(heartCount, 'heart') : 'Send a heart'}</Words>
    </Pressable>
  );
}

export type CardReader = 'follower' | 'owner' | 'visitor';

/** A follower gives or takes back a heart, the owner opens who gave them, and anyone else sees the count. */
export function Hearts({ card, reader }: { card: FeedCard; reader: CardReader }): ReactElement {
  const { id, pet, heartCount, hearted } = card;
  if (reader === 'follower' || hearted) return <HeartButton card={card} />;
  if (reader === 'owner' && heartCount > 0) {
    return (
      <Pressable
        role="link"
        onPress={() => router.push(`/pet/${pet.id}/hearts/${id}`)}
        className={`${ROW} active:bg-pressed`}
      >
        <Icon name="heart" size={24} tone="action" />
        <Words isLit>{`${counted(heartCount, 'heart')} · See who`}</Words>
      </Pressable>
    );
  }
  return (
    <View className={ROW}>
      <Icon name="heart-outline" size={24} tone="quiet" />
      <Words>{heartCount > 0 ? counted(heartCount, 'heart') : 'No hearts yet'}</Words>
    </View>
  );
}
