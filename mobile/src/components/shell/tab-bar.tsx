import { Icon, Pressable, Text, useKeyboardIsOpen, type IconName } from '@pet-social/kit';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, startTransition, useOptimistic, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AddSheet } from './add-sheet';

const ICONS: Record<string, IconName> = {
  index: 'home-outline',
  explore: 'compass-outline',
  alerts: 'notifications-outline',
  me: 'person-outline',
};

const afterPaint = (): Promise<void> => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  name: string;
  label: string;
  selected: boolean;
  badge?: string | number;
  onSelect: (name: string) => void;
}

/** Its props are plain values, so a change of tab draws only the two tabs concerned. */
const Tab = memo(function Tab(props: TabProps): ReactElement {
  const { navigation, routeKey, name, label, selected, badge, onSelect } = props;
  const tone = selected ? 'action' : 'quiet';

  /** The tab lights first, because its screen takes many frames to draw on a slow phone. */
  async function open(): Promise<void> {
    onSelect(name);
    await afterPaint();
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Pressable
      role="tab"
      aria-label={badge ? `${label}, ${badge} unread` : label}
      aria-selected={selected}
      repeatable
      onPress={() => startTransition(open)}
      className="min-h-14 flex-1 items-center justify-center gap-0.5 active:bg-pressed"
    >
      <View>
        <Icon name={ICONS[name] ?? 'ellipse-outline'} size={24} tone={tone} />
        {Boolean(badge) && (
          <View className="absolute -top-1.5 left-3.5 min-w-[18px] items-center rounded-full bg-action px-1">
            <Text variant="note" tone="page" allowFontScaling={false} className="font-bold">
              {badge}
            </Text>
          </View>
        )}
      </View>
      <Text variant="note" tone={tone} maxFontSizeMultiplier={1.2} className={selected ? 'font-bold' : 'font-medium'}>
        {label}
      </Text>
    </Pressable>
  );
});

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const [adding, setAdding] = useState(false);
  const [selected, select] = useOptimistic(state.routes[state.index]?.name);
  // The bar would otherwise ride on top of the keyboard.
  const display = useKeyboardIsOpen() ? 'none' : 'flex';

  const tabs = state.routes.map((route) => (
    <Tab
      key={route.key}
      navigation={navigation}
      routeKey={route.key}
      name={route.name}
      label={descriptors[route.key]?.options.title ?? route.name}
      badge={descriptors[route.key]?.options.tabBarBadge}
      selected={route.name === selected}
      onSelect={select}
    />
  ));

  return (
    <View className="items-center border-t border-hairline bg-card" style={{ display, paddingBottom: insets.bottom }}>
      <View role="tablist" aria-label="Main" className="w-full max-w-column flex-row">
        {tabs.slice(0, 2)}
        <View className="flex-1" />
        {tabs.slice(2)}
      </View>
      <Pressable
        role="button"
        aria-label="Add"
        onPress={() => setAdding(true)}
        className="absolute -top-3.5 h-14 w-14 items-center justify-center self-center rounded-full border-2 border-page bg-action active:opacity-80"
      >
        <Icon name="add" size={30} tone="page" />
      </Pressable>
      {adding && <AddSheet onClose={() => setAdding(false)} />}
    </View>
  );
}
