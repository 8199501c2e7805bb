import { NOTIFICATION_KINDS, ownerNotification, type OwnerNotification } from '@pet-social/domain';
import { IconButton, palette, Pressable, Text, useLargeText, useReducedMotion } from '@pet-social/kit';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { openNotification } from '@/data/notifications';
import { useHeld } from '@/data/records/use-held';
import { pushChannel } from '@/lib/device/push';
import { lookOf } from './kinds';
import { NotificationFace } from './notification-face';

const SHOWN_MS = { everyday: 7000, urgent: 15_000 };
const SLIDE = { from: -8, ms: 180 };

const isUrgent = ({ kind }: OwnerNotification): boolean => NOTIFICATION_KINDS[kind].urgent;

/** Everyday news never takes the place of word about a lost pet, nor a vouch that of the badge that came with it. */
function outranks(shown: OwnerNotification, next: OwnerNotification): boolean {
  return (isUrgent(shown) && !isUrgent(next)) || (shown.kind === 'badge_earned' && next.kind === 'vouch_received');
}

function Banner({ notification, onClose }: { notification: OwnerNotification; onClose: () => void }): ReactElement {
  const still = useReducedMotion();
  const largeText = useLargeText();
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
          {!largeText && <NotificationFace notification={notification} />}
          <View className="flex-1">
            <Text variant="label" tone={tone}>
              {title}
            </Text>
            <Text numberOfLines={3}>{notification.text}</Text>
          </View>
        </Pressable>
        <IconButton icon="close" label="Dismiss" tone="soft" onPress={onClose} />
      </View>
    </Animated.View>
  );
}

/** Shows the newest push over whichever screen is open, below its title bar, so that Back stays in reach. */
export function PushBanner(): ReactElement | null {
  const [shown, setShown] = useState<OwnerNotification>();
  const wasRead = useHeld(ownerNotification, shown?.id ?? '')?.read;
  if (shown && wasRead) setShown(undefined);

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
    const timer = setTimeout(() => setShown(undefined), SHOWN_MS[isUrgent(shown) ? 'urgent' : 'everyday']);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-16 items-center">
      <View className="w-full max-w-md rounded-b-sheet bg-page px-3 pb-2 pt-1">
        <Banner key={shown.id} notification={shown} onClose={() => setShown(undefined)} />
      </View>
    </View>
  );
}
