import type { OwnerNotification } from '@pet-social/domain';
import { IconButton, palette, Pressable, Text, useReducedMotion } from '@pet-social/kit';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openNotification } from '@/data/notifications';
import { pushChannel } from '@/lib/device/push';
import { lookOf } from './kinds';
import { NotificationFace } from './notification-face';

const SHOWN_MS = 7000;
const SLIDE = { from: -120, ms: 220 };

const isUrgent = ({ kind }: OwnerNotification): boolean => kind === 'lost_nearby' || kind === 'sighting';

/** Everyday news never takes the place of word about a lost pet, nor a vouch that of the badge that came with it. */
function outranks(shown: OwnerNotification, next: OwnerNotification): boolean {
  return (isUrgent(shown) && !isUrgent(next)) || (shown.kind === 'badge_earned' && next.kind === 'vouch_received');
}

function Banner({ notification, onClose }: { notification: OwnerNotification; onClose: () => void }): ReactElement {
  const still = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : SLIDE.from));
  const { title, tone } = lookOf(notification);

  useEffect(() => {
    Animated.timing(translateY, { toValue: 0, duration: SLIDE.ms, useNativeDriver: Platform.OS !== 'web' }).start();
    AccessibilityInfo.announceForAccessibility(notification.text);
  }, [translateY, notification]);

  return (
    <Animated.View style={{ transform: [{ translateY }] }}>
      <View
        role="alert"
        className="flex-row items-center overflow-hidden rounded-card border bg-raised pr-1"
        style={{ borderColor: palette[tone] }}
      >
        <Pressable
          role="link"
          onPress={() => {
            onClose();
            openNotification(notification);
          }}
          className="flex-1 flex-row items-center gap-3.5 p-3 active:bg-pressed"
        >
          <NotificationFace notification={notification} />
          <View className="flex-1">
            <Text variant="label" tone={tone}>
              {title}
            </Text>
            <Text numberOfLines={2}>{notification.text}</Text>
          </View>
        </Pressable>
        <IconButton icon="close" label="Dismiss" tone="soft" onPress={onClose} />
      </View>
    </Animated.View>
  );
}

/** Keeps Alerts and Home current, and shows the newest push above whichever screen is open. */
export function PushBanner(): ReactElement | null {
  const [shown, setShown] = useState<OwnerNotification>();
  const { top } = useSafeAreaInsets();

  useEffect(
    () =>
      pushChannel.onReceive(({ notification, tapped }) => {
        if (tapped) openNotification(notification);
        else setShown((before) => (before && outranks(before, notification) ? before : notification));
      }),
    [],
  );

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => setShown(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 items-center px-3" style={{ top: top + 8 }}>
      <View className="w-full max-w-md">
        <Banner key={shown.id} notification={shown} onClose={() => setShown(undefined)} />
      </View>
    </View>
  );
}
