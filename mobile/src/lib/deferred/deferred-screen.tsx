import { Screen } from '@pet-social/kit';
import { useRoute } from 'expo-router';
import { createElement, useEffect, type ComponentType, type ReactElement } from 'react';
import { ReadState } from '@/components/common/read-state';
import { useConnection } from '../connection';
import { loadDeferredScreens, useDeferredScreens } from './load-screens';

/** In the web build, metro.config.js puts this in place of each screen that the app can start without. */
export default function DeferredScreen(): ReactElement {
  const { name } = useRoute();
  const { table, error } = useDeferredScreens();
  const connection = useConnection();

  useEffect(() => {
    if (!table) void loadDeferredScreens();
  }, [table, connection]);

  if (table) return createElement(table<{ default: ComponentType }>(`./app/${name}.tsx`).default);
  return (
    <Screen back>
      <ReadState read={{ error, refetch: loadDeferredScreens }} />
    </Screen>
  );
}
