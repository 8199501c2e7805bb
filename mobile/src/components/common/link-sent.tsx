import { Notice } from '@pet-social/kit';
import type { ReactElement } from 'react';

interface LinkSentProps {
  email: string;
  sendsMail: boolean;
  /** For how long the link works. */
  lifetime: string;
}

export function LinkSent({ email, sendsMail, lifetime }: LinkSentProps): ReactElement {
  return sendsMail ? (
    <Notice
      tone="good"
      icon="mail-outline"
      title="Check your email"
      message={`We sent a link to ${email}. It works once, for ${lifetime}.`}
    />
  ) : (
    <Notice
      tone="caution"
      title="This server sends no email"
      message="Your link was saved on the server instead. Ask whoever runs it to pass it on."
    />
  );
}
