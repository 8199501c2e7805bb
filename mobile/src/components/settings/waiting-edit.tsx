import { askToConfirm, Button, Card, Tag, Text, TextField } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { editQueue } from '@/lib/edits/define-edit';
import type { QueuedEdit } from '@/lib/edits/edit-queue';

const NOT_TYPED = /^(id|type|relation|sex)$|Id$/;

/** What the member typed, so that it can be corrected or copied before it is discarded. */
function typedFields({ input }: QueuedEdit): Record<string, string> {
  const isTyped = (field: [string, unknown]): field is [string, string] =>
    typeof field[1] === 'string' && field[1] !== '' && !NOT_TYPED.test(field[0]);
  return Object.fromEntries(Object.entries(input.body ?? {}).filter(isTyped));
}

/** `displayName` reads as "Display name". */
function fieldLabel(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1).replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
}

async function discard({ id, label }: QueuedEdit): Promise<void> {
  const question = { title: 'Discard this change?', message: label, confirmLabel: 'Discard change', destructive: true };
  if (await askToConfirm(question)) editQueue().discard(id);
}

export function WaitingEdit({ edit }: { edit: QueuedEdit }): ReactElement {
  const [typed, setTyped] = useState(() => typedFields(edit));
  const { refusal, input } = edit;

  function tryAgain(): void {
    const body = input.body && { ...input.body, ...typed };
    void editQueue().put({ ...edit, input: { ...input, body }, refusal: undefined });
  }

  return (
    <Card role="group" aria-label={edit.label}>
      <View className="flex-row items-center gap-3">
        <Text variant="strong" className="flex-1">
          {edit.label}
        </Text>
        {refusal ? (
          <Tag label="Refused" tone="alarm" icon="alert-circle" />
        ) : (
          <Tag label="Waiting" tone="caution" icon="time-outline" />
        )}
      </View>
      {refusal && (
        <>
          {!Object.keys(typed).some((name) => name in refusal.errors) && <Text tone="alarm">{refusal.message}</Text>}
          {Object.entries(typed).map(([name, value]) => (
            <TextField
              key={name}
              label={fieldLabel(name)}
              value={value}
              multiline={String(input.body?.[name]).length > 60}
              error={refusal.errors[name]}
              onChangeText={(text) => setTyped({ ...typed, [name]: text })}
            />
          ))}
        </>
      )}
      <View className="flex-row flex-wrap justify-end gap-3">
        <Button compact variant="outlined" label="Discard" onPress={() => discard(edit)} />
        {refusal && <Button compact label="Try again" onPress={tryAgain} />}
      </View>
    </Card>
  );
}
