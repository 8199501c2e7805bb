import { Button, Card, Sheet, Text } from '@pet-social/kit';
import { usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Picture } from '@/components/media/picture';
import { pictureOf } from '@/data/pets';
import { clashOf, withChoice, type Clash } from '@/data/queue/corrections';
import { editQueue } from '@/data/queue/define-edit';
import type { QueuedEdit } from '@/data/queue/queued-edit';
import { useQueue } from '@/data/queue/store';
import { shownRecords } from '@/data/records/store';
import { fieldLabel, valueText } from './field-words';

export const UNSENT_SCREEN = '/settings/waiting';

const SIDES = [
  { side: 'mine', label: 'On this device', action: 'Keep mine' },
  { side: 'theirs', label: 'From your other device', action: 'Keep the other' },
] as const;

function Value({ field, value }: { field: string; value: unknown }): ReactElement {
  if (!/mediaId$/i.test(field) || !value) return <Text selectable>{valueText(field, value)}</Text>;
  const picture = pictureOf(shownRecords(), String(value));
  return <Picture picture={picture} size="tile" icon="image-outline" className="h-24 w-24 rounded-inset" />;
}

/** Both values of a field that two devices changed differently. The rest of the edit is saved with either. */
export function ClashChoice({ edit, clash }: { edit: QueuedEdit; clash: Clash }): ReactElement {
  return (
    <>
      <Text tone="soft">“{fieldLabel(clash.field)}” was also changed on another device. Which should stay?</Text>
      {SIDES.map(({ side, label, action }) => (
        <Card key={side} label={label}>
          <Value field={clash.field} value={clash[side]} />
          <Button
            variant="outlined"
            label={action}
            onPress={() => editQueue().retry(edit.id, withChoice(edit.input, clash, side))}
          />
        </Card>
      ))}
    </>
  );
}

function OpenClash({ edit, clash }: { edit: QueuedEdit; clash: Clash }): ReactElement | null {
  const [isPutOff, setIsPutOff] = useState(false);
  // The list of unsent changes asks the same question.
  if (usePathname() === UNSENT_SCREEN && !isPutOff) setIsPutOff(true);
  return (
    <Sheet open={!isPutOff} title={edit.label} onClose={() => setIsPutOff(true)}>
      <ClashChoice edit={edit} clash={clash} />
    </Sheet>
  );
}

/** Asks as soon as there is a clash. Put off, it waits in the list of unsent changes. */
export function ClashSheet(): ReactElement | null {
  const edit = useQueue(({ edits }) => edits.findLast(clashOf));
  const clash = edit && clashOf(edit);
  return clash ? <OpenClash key={`${edit.id} ${clash.field}`} edit={edit} clash={clash} /> : null;
}
