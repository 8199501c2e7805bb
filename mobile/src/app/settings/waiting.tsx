import { EmptyState, goBack, Screen } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { UnsentEdit } from '@/components/settings/unsent-edit';
import { useQueue } from '@/data/queue/store';

export default function UnsentChangesScreen(): ReactElement {
  const edits = useQueue((state) => state.edits);
  return (
    <Screen back title="Not sent yet" caption="Changes and photos that are only on this device so far">
      {edits.map((edit) => (
        <UnsentEdit key={`${edit.id} ${edit.name}`} edit={edit} />
      ))}
      {edits.length === 0 && (
        <EmptyState
          icon="checkmark-done-outline"
          tone="good"
          title="Everything is saved"
          message="What you change offline waits here until you’re connected."
          action={{ label: 'Done', onPress: goBack }}
        />
      )}
    </Screen>
  );
}
