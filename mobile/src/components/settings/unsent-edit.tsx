import { counted } from '@pet-social/domain';
import { askToConfirm, Button, Card, Tag, Text, TextField } from '@pet-social/kit';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { clashOf } from '@/data/queue/corrections';
import { editQueue } from '@/data/queue/define-edit';
import { withDependents, type Failure, type QueuedEdit } from '@/data/queue/queued-edit';
import { useQueue, useUploadProgress } from '@/data/queue/store';
import { ClashChoice } from './clash-choice';
import { fieldLabel, valueText } from './field-words';

const NOT_TYPED = /^(id|type|relation|sex|purpose|reason|subject|howKnown|birthDatePrecision)$|Id$/;

const TAGS: Record<Failure['state'] | 'waiting' | 'sending', ComponentProps<typeof Tag>> = {
  waiting: { label: 'Waiting', tone: 'caution', icon: 'time-outline' },
  sending: { label: 'Sending', tone: 'action', icon: 'cloud-upload-outline' },
  retrying: { label: 'Keeps failing', tone: 'caution', icon: 'refresh-outline' },
  failed: { label: 'Failed', tone: 'alarm', icon: 'alert-circle' },
  refused: { label: 'Not saved', tone: 'alarm', icon: 'alert-circle' },
};

const enteredFields = ({ input }: QueuedEdit): [string, unknown][] =>
  Object.entries(input.body ?? {}).filter(([name, value]) => value !== '' && !NOT_TYPED.test(name));

async function discard({ id, label }: QueuedEdit): Promise<void> {
  const isChosen = (edit: QueuedEdit): boolean => edit.id === id;
  const others = withDependents(useQueue.getState().edits, isChosen).filter((edit) => !isChosen(edit));
  const warning = `${counted(others.length, 'other change depends', 'other changes depend')} on it, and will be discarded too:`;
  const message = [label, ...(others.length > 0 ? ['', warning, ...others.map((other) => other.label)] : [])].join(
    '\n',
  );
  if (
    await askToConfirm({ title: 'Discard this change?', message, confirmLabel: 'Discard change', destructive: true })
  ) {
    editQueue().discard(isChosen);
  }
}

export function UnsentEdit({ edit }: { edit: QueuedEdit }): ReactElement {
  const { id, label, failure, input, file } = edit;
  const entered = enteredFields(edit);
  const [corrected, setCorrected] = useState<Record<string, string>>({});
  const isSending = useQueue(({ sending }) => sending.includes(id));
  const percent = useUploadProgress((progress) => (progress.id === id ? Math.round(progress.percent) : undefined));
  const clash = clashOf(edit);
  const canCorrect = failure?.state === 'refused' && !clash;
  const isBesideField =
    canCorrect && entered.some(([name, value]) => typeof value === 'string' && name in failure.errors);
  const canRetry = failure && !clash && !(file && failure.state === 'refused');
  // A pet's photo can be taken back after it has arrived, but a replaced avatar is gone.
  const isPastRecall = isSending && !failure && (!file || (edit.name === 'setAvatar' && percent === 100));
  const tryAgain = (): void => editQueue().retry(id, { ...input, body: input.body && { ...input.body, ...corrected } });

  return (
    <Card role="group" aria-label={label}>
      <View className="flex-row flex-wrap items-center gap-3">
        <Text variant="strong" className="min-w-32 flex-1">
          {label}
        </Text>
        <Tag {...TAGS[failure?.state ?? (isSending ? 'sending' : 'waiting')]} />
      </View>
      {percent !== undefined && <Text variant="note">{percent}% sent</Text>}
      {clash && <ClashChoice edit={edit} clash={clash} />}
      {failure && !clash && !isBesideField && <Text tone="alarm">{failure.message}</Text>}
      {canCorrect &&
        entered.map(([name, value]) =>
          typeof value === 'string' ? (
            <TextField
              key={name}
              label={fieldLabel(name)}
              value={corrected[name] ?? value}
              multiline={value.length > 60}
              error={failure.errors[name]}
              onChangeText={(text) => setCorrected({ ...corrected, [name]: text })}
            />
          ) : (
            Array.isArray(value) && (
              <Text key={name} selectable>
                {fieldLabel(name)}: {valueText(name, value)}
              </Text>
            )
          ),
        )}
      <View className="flex-row flex-wrap justify-end gap-3">
        <Button compact variant="outlined" label="Discard" disabled={isPastRecall} onPress={() => discard(edit)} />
        {canRetry && <Button compact label={file ? 'Retry' : 'Try again'} onPress={tryAgain} />}
      </View>
    </Card>
  );
}
