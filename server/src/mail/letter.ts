import type { palette } from '@pet-social/kit/src/tokens';

export type Detail = [label: string, text: string];

export interface Story {
  title: string;
  tone: keyof typeof palette;
  text: string;
  link: string;
  /** The content id of its attached picture. */
  pictureId?: string;
}

/** What a mail says. Its plain-text and HTML parts are both made from this. */
export interface Letter {
  subject: string;
  lead: Story;
  details: Detail[];
  caution?: string;
  /** The label of the button that opens the lead. */
  action: string;
  others: Story[];
  /** Where the rest is, when not all of it fitted. */
  more?: { label: string; link: string };
  /** Why the member gets this mail. */
  reason: string;
  unsubscribeLink: string;
  settingsLink: string;
}

export function letterAsText(letter: Letter): string {
  const { lead, more } = letter;
  const paragraphs = [
    lead.text,
    // Quoted, so that what a member wrote cannot pass for the mail's own lines.
    ...letter.details.map(([label, text]) => `${label}:\n${text.replace(/^/gm, '> ')}`),
    letter.caution,
    `${letter.action}:\n${lead.link}`,
    ...letter.others.map(({ text, link }) => `${text}\n${link}`),
    more && `${more.label}:\n${more.link}`,
    `-- \n${letter.reason}\nUnsubscribe: ${letter.unsubscribeLink}\nEmail settings: ${letter.settingsLink}\n`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
