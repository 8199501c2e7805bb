import { Screen } from '@pet-social/kit';
import type { ReactElement } from 'react';

export default function AlertsScreen(): ReactElement {
  return <Screen title="Alerts">{null}</Screen>;
}
