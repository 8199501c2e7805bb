import { CONFIRMATION_LINK_HOURS } from '@pet-social/domain';
import { Text } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { sendNow } from '@/data/queue/define-edit';
import { useAction } from '@/lib/forms/use-action';
import { FormSubmit } from '../common/form-parts';
import { LinkSent } from '../common/link-sent';

export function ConfirmAddress({ email }: { email: string }): ReactElement {
  const [sent, setSent] = useState<{ sendsMail: boolean }>();
  const send = useAction(async () => {
    setSent(undefined);
    setSent(await sendNow('sendConfirmationLink', {}));
  });
  return (
    <>
      {sent ? (
        <LinkSent email={email} lifetime={`${CONFIRMATION_LINK_HOURS} hours`} {...sent} />
      ) : (
        <Text tone="caution">Confirm your address to get alerts or a summary by email.</Text>
      )}
      <FormSubmit
        form={send}
        variant={sent ? 'outlined' : 'filled'}
        label={sent ? 'Send it again' : 'Send me a link'}
      />
    </>
  );
}
