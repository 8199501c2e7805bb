import { Screen } from '@pet-social/kit';
import type { ReactElement } from 'react';

export default function HomeScreen(): ReactElement {
  return <Screen title="Home">{null}</Screen>;
}
