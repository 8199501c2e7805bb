import { MenuGroup, MenuRow, Sheet } from '@pet-social/kit';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

export function AddSheet({ onClose }: { onClose: () => void }): ReactElement {
  function open(href: Href): void {
    onClose();
    router.push(href);
  }
  return (
    <Sheet open title="Add" onClose={onClose}>
      <MenuGroup>
        <MenuRow icon="paw-outline" label="New pet" caption="Any kind of animal" onPress={() => open('/pet/new')} />
      </MenuGroup>
    </Sheet>
  );
}
