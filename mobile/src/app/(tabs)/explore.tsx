import { Screen } from '@pet-social/kit';
import type { ReactElement } from 'react';

export default function ExploreScreen(): ReactElement {
  return <Screen title="Explore">{null}</Screen>;
}
