import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { recordId } from '../common/fields';
import { characterCount } from '../common/text';

export const PASSWORD_LENGTH = { min: 8, max: 128 } as const;
export const MAGIC_LINK_MINUTES = 10;
export const CONFIRMATION_LINK_HOURS = 24;

const NOT_AN_EMAIL = 'Enter an email address, such as name@example.com.';
const PASSWORD_TOO_LONG = `A password can be at most ${PASSWORD_LENGTH.max} characters.`;

export const emailAddress = z
  .string(NOT_AN_EMAIL)
  .trim()
  .normalize('NFC')
  .toLowerCase()
  .max(254, { abort: true })
  .regex(/^[^\s\p{C}@<>(),;:"[\]\\]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u);

const typedPassword = z
  .string('Enter your password.')
  .max(PASSWORD_LENGTH.max * 20, { error: PASSWORD_TOO_LONG, abort: true })
  .normalize('NFC');

export const newPassword = typedPassword
  .refine(
    (password) => characterCount(password) >= PASSWORD_LENGTH.min,
    `A password needs at least ${PASSWORD_LENGTH.min} characters.`,
  )
  .refine((password) => characterCount(password) <= PASSWORD_LENGTH.max, PASSWORD_TOO_LONG);

/** `authUserId` tells the app whose cache and edit queue to open. */
const signedIn = z.object({ token: z.string(), authUserId: z.string() });
export type SignedIn = z.infer<typeof signedIn>;

/** A screen of the app with its query, such as `/owner/mossfern?vouch=1`. It can never name another site. */
export const appPath = z
  .string('That is not a screen of the app.')
  .max(500, { abort: true })
  .regex(/^\/(?!\/)[^\s\p{C}\\]*$/u);

const magicLinkRequest = z.object({
  email: emailAddress,
  /** The screen that the visitor asked for. */
  returnTo: appPath.optional(),
  /** Asked for through Forgot your password. */
  resetsPassword: z.boolean().optional(),
});
export type MagicLinkRequest = z.infer<typeof magicLinkRequest>;

/** `authUserId` is null for an address that has no account yet. */
const linkPreview = z.object({ email: z.string(), authUserId: z.string().nullable() });
export type LinkPreview = z.infer<typeof linkPreview>;

const redeemedLink = signedIn.extend({
  passwordRevoked: z.boolean(),
  returnTo: z.string().nullable(),
  resetsPassword: z.boolean(),
});
export type RedeemedLink = z.infer<typeof redeemedLink>;

const linkSent = z.object({ sendsMail: z.boolean() });
const linkToken = z.object({ token: z.string('This link is incomplete. Ask for a new one.').min(1).max(200) });

export const accountEndpoints = defineEndpoints({
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account with a password',
    access: 'visitor',
    body: z.object({ email: emailAddress, password: newPassword }),
    response: signedIn,
    status: 201,
  },
  logIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    access: 'visitor',
    body: z.object({ email: emailAddress, password: typedPassword.min(1) }),
    response: signedIn,
  },
  sendMagicLink: {
    method: 'POST',
    path: '/auth/magic-link',
    summary: 'Mail a sign-in link',
    access: 'visitor',
    body: magicLinkRequest,
    response: linkSent,
  },
  previewMagicLink: {
    method: 'POST',
    path: '/auth/magic-link/preview',
    summary: 'Whom a mailed link would sign in. This does not spend it',
    access: 'visitor',
    body: linkToken,
    response: linkPreview,
  },
  redeemMagicLink: {
    method: 'POST',
    path: '/auth/magic-link/redeem',
    summary: 'Sign in with the token of a mailed link',
    access: 'visitor',
    body: linkToken,
    response: redeemedLink,
  },
  sendConfirmationLink: {
    method: 'POST',
    path: '/auth/confirm-email',
    summary: 'Mail a link that confirms your address',
    access: 'account',
    response: linkSent,
  },
  redeemConfirmationLink: {
    method: 'POST',
    path: '/auth/confirm-email/redeem',
    summary: 'Confirm your address with the token of a mailed link',
    access: 'account',
    body: linkToken,
  },
  checkAccount: {
    method: 'POST',
    path: '/auth/account-check',
    summary: 'Whether an account still exists, so that a device whose session has ended can erase a deleted one',
    access: 'visitor',
    body: z.object({ authUserId: recordId }),
    response: z.object({ exists: z.boolean() }),
  },
  logOut: { method: 'POST', path: '/auth/logout', summary: 'End this session', access: 'account' },
  setPassword: {
    method: 'PUT',
    path: '/auth/password',
    summary: 'Set or change the password, and end the other sessions',
    access: 'account',
    body: z.object({ password: newPassword, currentPassword: typedPassword.optional() }),
  },
  deleteMe: { method: 'DELETE', path: '/me', summary: 'Delete the account and all its data', access: 'account' },
});
