import { api, MAGIC_LINK_MINUTES, PASSWORD_LENGTH } from '@pet-social/domain';
import { Button, Segments } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';
import { signIn } from '@/data/account';
import { callApi } from '@/lib/client';
import { useValidatedForm } from '@/lib/forms/use-validated-form';
import { wantedScreen } from '@/lib/wanted-screen';
import { TermsLine } from '../about/terms-line';
import { FormSubmit, FormText } from '../common/form-parts';
import { LinkSent } from '../common/link-sent';
import { PasswordField } from './password-field';

const linkForm = api.sendMagicLink.body.extend({ password: z.string() });

const WAYS = {
  logIn: { schema: api.logIn.body, button: 'Log in', hint: undefined },
  signUp: { schema: api.signUp.body, button: 'Create account', hint: undefined },
  link: {
    schema: linkForm,
    button: 'Send link',
    hint: 'A magic link comes by email and signs you in with no password, even if you’re new.',
  },
  reset: { schema: linkForm, button: 'Send link', hint: 'We’ll send a link that lets you choose a new password.' },
};

type Way = keyof typeof WAYS;

const TABS = [
  { value: 'logIn', label: 'Log in' },
  { value: 'signUp', label: 'Sign up' },
] as const;

export function SignInForm({ startsWith }: { startsWith: Way }): ReactElement {
  const [way, setWay] = useState(startsWith);
  const [sent, setSent] = useState<{ email: string; sendsMail: boolean }>();
  const byLink = way === 'link' || way === 'reset';
  const form = useValidatedForm({
    schema: WAYS[way].schema,
    defaultValues: { email: '', password: '' },
    guarded: false,
    save: async ({ email, password }) => {
      setSent(undefined);
      if (!byLink) return signIn(await callApi(way, { body: { email, password } }));
      const body = { email, returnTo: wantedScreen(), resetsPassword: way === 'reset' };
      setSent({ email, ...(await callApi('sendMagicLink', { body })) });
    },
  });

  function choose(next: Way): void {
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
        hint={WAYS[way].hint}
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
      {sent && <LinkSent {...sent} lifetime={`${MAGIC_LINK_MINUTES} minutes`} />}
      <FormSubmit form={form} label={WAYS[way].button} />
      {way !== 'logIn' && <TermsLine />}
      {byLink ? (
        <Button variant="plain" label="Use a password instead" onPress={() => choose('logIn')} />
      ) : (
        <Button
          variant="outlined"
          icon="mail-outline"
          label="Get a magic link instead"
          onPress={() => choose('link')}
        />
      )}
      {way === 'logIn' && <Button variant="plain" label="Forgot your password?" onPress={() => choose('reset')} />}
    </>
  );
}
