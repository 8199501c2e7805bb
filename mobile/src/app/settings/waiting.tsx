import { EmptyState, goBack, Screen } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { WaitingEdit } from '@/components/settings/waiting-edit';
import { useEdits } from '@/lib/edits/define-edit';

export default function WaitingChangesScreen(): ReactElement {
  const edits = useEdits((state) => state.edits);
  return (
    <Screen back title="Waiting changes" caption="They are sent in order once you’re connected.">
      {edits.map((edit) => (
        <WaitingEdit key={edit.id} edit={edit} />
      ))}
      {edits.length === 0 && (
        <EmptyState
          icon="checkmark-done-outline"
          tone="good"
          title="Everything is saved"
          message="Changes that you make offline wait here."
          action={{ label: 'Done', onPress: goBack }}
        />
      )}
    </Screen>
  );
}
