// Turns notifications into a mail, with the words that Alerts has for them.
import { counted, NOTIFICATION_KINDS, notificationPath, type OwnerNotification } from '@pet-social/domain';
import type { Mail } from '../lib/mail';
import type { Services } from '../lib/services';
import { letterAsText, type Letter, type Story } from './letter';
import { letterAsHtml } from './letter-html';
import { MAIL_LISTS, unsubscribeSigner, unsubscribeToken, type MailList } from './lists';
import { createPictureCache, type Attachment, type PictureSize } from './pictures';

export interface Recipient {
  ownerId: string;
  email: string;
}

export interface Contents extends Pick<Letter, 'subject' | 'action' | 'caution'>, Partial<Pick<Letter, 'details'>> {
  /** The most important first. */
  news: [OwnerNotification, ...OwnerNotification[]];
  /** How many more are unread. */
  notShown?: number;
}

type Compose = (recipient: Recipient, contents: Contents) => Promise<Mail>;

export async function createComposer(services: Services, list: MailList): Promise<Compose> {
  const publicUrl = services.publicUrl();
  const signer = await unsubscribeSigner(services.db);
  const picture = createPictureCache(services);
  const appLink = (path: string): string => `${publicUrl}/app${path}`;

  return async ({ ownerId, email }, { news: [first, ...rest], notShown, details = [], ...words }) => {
    const attachments = new Set<Attachment>();

    async function story(notification: OwnerNotification, size: PictureSize): Promise<Story> {
      const { title, tone } = NOTIFICATION_KINDS[notification.kind];
      const photo = notification.picture ?? notification.pet?.cover;
      const attachment = photo && (await picture(photo.id, size));
      if (attachment) attachments.add(attachment);
      return {
        title,
        tone,
        text: notification.text,
        link: appLink(notificationPath(notification)),
        pictureId: attachment?.cid,
      };
    }

    const unsubscribeLink = `${publicUrl}/unsubscribe?token=${unsubscribeToken(signer, { ownerId, list })}`;
    const letter: Letter = {
      ...words,
      lead: await story(first, 'large'),
      others: await Promise.all(rest.map((each) => story(each, 'small'))),
      details: details.filter(([, text]) => text !== ''),
      more: notShown ? { label: `See ${counted(notShown, 'more update')}`, link: appLink('/alerts') } : undefined,
      reason: `You get this because you asked for ${MAIL_LISTS[list].name}.`,
      unsubscribeLink,
      settingsLink: appLink('/settings/email'),
    };
    return {
      to: email,
      subject: letter.subject,
      text: letterAsText(letter),
      html: letterAsHtml(letter),
      attachments: [...attachments],
      headers: {
        'List-Unsubscribe': { prepared: true, value: `<${unsubscribeLink}>` },
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        // Keeps out-of-office replies away.
        'Auto-Submitted': 'auto-generated',
      },
    };
  };
}
