import { api, MAGIC_LINK_MINUTES, PASSWORD_LENGTH } from '@pet-social/domain';
import { Button, Notice, Segments } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';
import { signIn } from '@/data/account';
import { callApi } from '@/lib/client';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { TermsLine } from '../about/terms-line';
import { FormSubmit, FormText } from '../common/form-parts';
import { PasswordField } from './password-field';

const WAYS = {
  logIn: { schema: api.logIn.body, button: 'Log in' },
  signUp: { schema: api.signUp.body, button: 'Create account' },
  sendMagicLink: { schema: api.sendMagicLink.body.extend({ password: z.string() }), button: 'Send link' },
};

const TABS = [
  { value: 'logIn', label: 'Log in' },
  { value: 'signUp', label: 'Sign up' },
] as const;

function LinkSent({ email, sendsMail }: { email: string; sendsMail: boolean }): ReactElement {
  return sendsMail ? (
    <Notice
      tone="good"
      icon="mail-outline"
      title="Check your email"
      message={`We sent a link to ${email}. It works once, for ${MAGIC_LINK_MINUTES} minutes.`}
    />
  ) : (
    <Notice
      tone="caution"
      title="This server sends no email"
      message="Your link was left in the server’s outbox. Ask whoever runs it for the link, or use a password."
    />
  );
}

export function SignInForm({ startsWithLink }: { startsWithLink: boolean }): ReactElement {
  const [way, setWay] = useState<keyof typeof WAYS>(startsWithLink ? 'sendMagicLink' : 'logIn');
  const [sent, setSent] = useState<{ email: string; sendsMail: boolean }>();
  const byLink = way === 'sendMagicLink';
  const form = useValidatedForm({
    schema: WAYS[way].schema,
    defaultValues: { email: '', password: '' },
    guarded: false,
    save: async ({ email, password }) => {
      setSent(undefined);
      if (byLink) setSent({ email, ...(await callApi(way, { body: { email } })) });
      else await signIn(await callApi(way, { body: { email, password } }));
    },
  });

  function choose(next: keyof typeof WAYS): void {
    setWay(next);
    setSent(undefined);
    form.clearErrors();
  }

  return (
    <>
      {!byLink && <Segments label="Log in or sign up" options={TABS} value={way} onChange={choose} />}
      <FormText
        form={form}
        name="email"
        label="Email"
        hint={byLink ? 'We’ll send a link that signs you in, whether you’re new or forgot your password.' : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={byLink ? 'send' : 'next'}
        onSubmitEditing={byLink ? form.submit : () => form.setFocus('password')}
      />
      {!byLink && (
        <PasswordField
          form={form}
          name="password"
          label="Password"
          hint={way === 'signUp' ? `At least ${PASSWORD_LENGTH.min} characters.` : undefined}
          autoComplete={way === 'signUp' ? 'new-password' : 'current-password'}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
      )}
      {sent && <LinkSent {...sent} />}
      <FormSubmit form={form} label={WAYS[way].button} />
      {way !== 'logIn' && <TermsLine />}
      {byLink ? (
        <Button variant="plain" label="Use a password instead" onPress={() => choose('logIn')} />
      ) : (
        <Button
          variant="outlined"
          icon="mail-outline"
          label="Get a magic link instead"
          onPress={() => choose('sendMagicLink')}
        />
      )}
      {way === 'logIn' && (
        <Button variant="plain" label="Forgot your password?" onPress={() => choose('sendMagicLink')} />
      )}
    </>
  );
}
