import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { screenLayout } from '@/components/shell/screen-layout';
import { TabBar } from '@/components/shell/tab-bar';
import { useUnreadBadge } from '@/data/notifications';

export default function TabsLayout(): ReactElement {
  const unread = useUnreadBadge();
  return (
    <Tabs screenOptions={{ headerShown: false }} screenLayout={screenLayout} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: 'Home' }} />
      <Tabs.Screen name="explore" options={{ title: 'Explore' }} />
      <Tabs.Screen name="alerts" options={{ title: 'Alerts', tabBarBadge: unread }} />
      <Tabs.Screen name="me" options={{ title: 'Me' }} />
    </Tabs>
  );
}
