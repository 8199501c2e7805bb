import { Screen } from '@pet-social/kit';
import { useRoute } from 'expo-router';
import { createElement, useDeferredValue, useEffect, type ComponentType, type ReactElement } from 'react';
import { ReadState } from '@/components/common/read-state';
import { useConnection } from '../connection';
import { loadDeferredScreens, useDeferredScreens } from './load-screens';

/** In the web build, metro.config.js puts this in place of each screen that the app can start without. */
export default function DeferredScreen(): ReactElement | null {
  const { name } = useRoute();
  const { table, error } = useDeferredScreens();
  const connection = useConnection();
  // The tap that opened the screen is painted before the screen's content is worked out.
  const isFirstPaint = useDeferredValue(false, true);

  useEffect(() => {
    if (!table) void loadDeferredScreens();
  }, [table, connection]);

  if (isFirstPaint) return null;
  const file = table?.keys().find((key) => key.replace('(tabs)/', '') === `./app/${name}.tsx`);
  if (table && file) return createElement(table<{ default: ComponentType }>(file).default);
  return (
    <Screen title="">
      <ReadState read={{ error, refetch: loadDeferredScreens }} />
    </Screen>
  );
}
