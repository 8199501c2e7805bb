import { REMOVED_PARTS, type ModerationAction, type OpenReport } from '@pet-social/domain';
import { askToConfirm, Button, Notice, showToast } from '@pet-social/kit';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { resolveReport } from '@/data/moderation';

interface Step {
  label: string;
  question: string;
  consequence: string;
  done: string;
}

function stepsFor({ subject, owner: { handle } }: OpenReport): Record<ModerationAction, Step> {
  const part = REMOVED_PARTS[subject];
  return {
    dismiss: {
      label: 'Dismiss',
      question: 'Dismiss this report?',
      consequence: `Nothing changes for @${handle}. The reporter is told that no action was taken.`,
      done: 'Report dismissed.',
    },
    remove: {
      label: 'Remove',
      question: `Remove the ${part}?`,
      consequence: `This can’t be undone. @${handle} is told what was removed and why, but not who reported it.`,
      done: `Removed the ${part}.`,
    },
    suspend: {
      label: 'Suspend',
      question: `Suspend @${handle}?`,
      consequence:
        'They are signed out and hidden, with their pets and vouches. Only whoever runs this server can undo it.',
      done: `Suspended @${handle}.`,
    },
  };
}

export function ReportActions({ report }: { report: OpenReport }): ReactElement {
  const steps = stepsFor(report);
  const offered: ModerationAction[] = ['dismiss'];
  if (report.removable) offered.push('remove');
  if (!report.owner.suspended) offered.push('suspend');
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (action: ModerationAction) => resolveReport(report.id, action),
    onSuccess: (_, action) => showToast(steps[action].done),
    networkMode: 'always',
  });

  async function confirm(action: ModerationAction): Promise<void> {
    const { label: confirmLabel, question: title, consequence: message } = steps[action];
    if (await askToConfirm({ title, message, confirmLabel, destructive: action !== 'dismiss' })) mutate(action);
  }

  return (
    <>
      {error && <Notice tone="alarm" message={error.message} />}
      <View className="flex-row flex-wrap gap-2">
        {offered.map((action) => (
          <Button
            key={action}
            variant={action === 'dismiss' ? 'outlined' : 'alarm-outlined'}
            compact
            className="grow"
            label={steps[action].label}
            busy={isPending && variables === action}
            disabled={isPending}
            onPress={() => confirm(action)}
          />
        ))}
      </View>
    </>
  );
}
