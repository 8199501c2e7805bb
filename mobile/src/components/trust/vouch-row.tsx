import type { ListedVouch } from '@pet-social/domain';
import { Button, Card, IconDisc, Tag, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OwnerChip } from '@/components/owners/owner-chip';
import { hideReference, showReference } from '@/data/vouches';
import { formatDay } from '@/lib/format-date';
import { Quote } from './quote';
import { ReportButton } from './report-button';
import { Fact } from './trust-facts';
import { HOW_KNOWN_TITLES } from './trust-wording';

export function vouchCaption({ howKnown, createdAt }: ListedVouch): string {
  const day = formatDay(createdAt);
  return howKnown ? `${HOW_KNOWN_TITLES[howKnown]} · ${day}` : day;
}

function HiddenVoucher(): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <IconDisc name="eye-off-outline" tone="soft" size={44} />
      <View className="flex-1">
        <Text variant="strong" tone="soft">
          Hidden member
        </Text>
        <Text variant="note">Their vouch still counts</Text>
      </View>
    </View>
  );
}

/** A voucher who is still new is marked beside their name already. */
function StandingTag({ vouch: { voucher, byNewAccount } }: { vouch: ListedVouch }): ReactElement | null {
  if (voucher?.isNew) return null;
  if (voucher?.isEstablished === false)
    return <Tag tone="caution" icon="hourglass-outline" label="Not established yet" />;
  return byNewAccount ? <Tag icon="time-outline" label="Account was new" /> : null;
}

function HideButton({ vouch: { id, noteHidden } }: { vouch: ListedVouch }): ReactElement {
  const edit = noteHidden ? showReference : hideReference;
  return (
    <Button
      variant="plain"
      compact
      icon={noteHidden ? 'eye-outline' : 'eye-off-outline'}
      label={noteHidden ? 'Show words' : 'Hide words'}
      onPress={() => edit.queue({ params: { id } })}
    />
  );
}

export function VouchRow({ vouch, viewerId }: { vouch: ListedVouch; viewerId: string | undefined }): ReactElement {
  const { id, ownerId, voucher, note, noteHidden } = vouch;
  const isAboutYou = ownerId === viewerId;
  const hiddenBy = isAboutYou ? 'You hid these words from others' : 'The owner hid the words of this vouch';
  return (
    <Card>
      {voucher ? <OwnerChip owner={voucher} /> : <HiddenVoucher />}
      {note !== null && <Quote text={note} />}
      {noteHidden && <Fact icon="eye-off-outline" text={`${hiddenBy}. It still counts.`} />}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="note" className="shrink">
          {vouchCaption(vouch)}
        </Text>
        <StandingTag vouch={vouch} />
      </View>
      {note !== null && voucher && voucher.id !== viewerId && (
        <View className="-mb-3 flex-row flex-wrap justify-end border-t border-hairline pt-1">
          {isAboutYou && <HideButton vouch={vouch} />}
          <ReportButton variant="plain" subject="vouch" subjectId={id} name={`@${voucher.handle}’s reference`} />
        </View>
      )}
    </Card>
  );
}
