// When the server ends a session, what was typed in the open form is kept, and comes back after the next sign-in.
import { router, type Href } from 'expo-router';
import { NavigationRouteContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';
import type { FieldValues } from 'react-hook-form';
import { deviceValue } from '../device-values';
import { useSession } from '../session';
import { pick } from './changed-fields';
import type { FormBase } from './use-form-base';

interface InterruptedForm {
  route: { pathname: string; params?: object };
  /** Tells it from the other forms of its screen. */
  fieldNames: string;
  base: FieldValues;
  typed: FieldValues;
  wasReopened?: boolean;
}

const interrupted = deviceValue<InterruptedForm | false>('interrupted-form', false);

const isSameScreen = (one: InterruptedForm['route'], other: InterruptedForm['route']): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

/** Returns what to call after a save: one that the session's end has interrupted is in the queue already. */
export function useInterruptedForm({ changes, restart }: FormBase, getValues: () => FieldValues): () => void {
  const { name = '', params } = use(NavigationRouteContext) ?? {};
  const route = { pathname: `/${name.replace(/\/?index$/, '')}`, params };

  const keep = useEffectEvent((account: string) => {
    const { base, changed } = changes();
    const values = getValues();
    // A password is never stored, and a picked photo may not outlast the app.
    const canKeep = (field: string): boolean => !/password/i.test(field) && !values[field]?.uri;
    const names = changed.filter(canKeep);
    if (names.length === 0) return;
    const fieldNames = Object.keys(base).join();
    interrupted.setFor(account, { route, fieldNames, base: pick(base, names), typed: pick(values, names) });
  });

  const resume = useEffectEvent(() => {
    const kept = interrupted.get();
    const { base } = changes();
    if (!kept || !isSameScreen(kept.route, route) || kept.fieldNames !== Object.keys(base).join()) return;
    interrupted.set(false);
    restart({ ...base, ...kept.base }, kept.typed);
  });

  useEffect(() => {
    resume();
    return useSession.subscribe(({ ended }, before) => ended && ended === before.session && keep(ended.authUserId));
  }, []);

  return () => {
    const { ended } = useSession.getState();
    if (ended) interrupted.setFor(ended.authUserId, false);
  };
}

/** Opens that form again once its member is back. */
export function useReturnToInterruptedForm(isMember: boolean): void {
  useEffect(() => {
    const kept = isMember && interrupted.get();
    if (!kept || kept.wasReopened) return;
    interrupted.set({ ...kept, wasReopened: true });
    router.push(kept.route as Href);
  }, [isMember]);
}
