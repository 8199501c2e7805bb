import { Button, Card, Tag, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { askForPush, usePushPermission } from '@/data/push-permission';
import { pushChannel } from '@/lib/device/push';

/** Says how far pushes reach, and on a phone leads to the system's permission. */
export function SystemPermission(): ReactElement {
  const permission = usePushPermission();
  const onPhone = permission !== undefined && permission !== 'unavailable';
  const granted = permission === 'granted';
  return (
    <Card
      label="On this device"
      badge={onPhone && <Tag label={granted ? 'Allowed' : 'Not allowed'} tone={granted ? 'good' : 'caution'} />}
    >
      <Text>A closed app gets no system push. What you missed is waiting in Alerts when you open it.</Text>
      {onPhone && (
        <Text variant="note">
          With your permission, news also shows in your phone’s own list for as long as the app keeps running behind
          others. Alerts and banners work either way.
        </Text>
      )}
      {permission === 'askable' && <Button variant="outlined" label="Allow notifications" onPress={askForPush} />}
      {(granted || permission === 'blocked') && (
        <Button variant="outlined" label="Open phone settings" onPress={pushChannel.openSettings} />
      )}
    </Card>
  );
}
