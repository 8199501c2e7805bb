import { palette } from '@pet-social/kit/src/tokens';
import { COLUMN_WIDTH, htmlPage, markup, row, STYLE, table, type Html } from './html';
import type { Detail, Letter, Story } from './letter';

export const SMALL_PICTURE = 72;

const label = (text: string, tone: Story['tone']): Html =>
  markup`<p style="${STYLE.label};color:${palette[tone]}">${text}</p>`;
const link = (address: string, text: string): Html => markup`<a href="${address}" style="${STYLE.link}">${text}</a>`;

function detail([name, text]: Detail): Html {
  const lines = text.split('\n').map((line) => markup`${line}<br>`);
  return row('16px 20px 0', markup`${label(name, 'soft')}<p dir="auto" style="${STYLE.prose}">${lines}</p>`);
}

function leadCard({ lead, details, caution, action }: Letter): Html {
  const picture = markup`<a href="${lead.link}"><img src="cid:${lead.pictureId}" alt="Photo" width="${COLUMN_WIDTH}" style="display:block;width:100%;border-radius:15px 15px 0 0"></a>`;
  const warning = markup`<p style="${STYLE.note};padding:12px;border:1px solid;border-radius:12px;color:${palette.caution}">${caution}</p>`;
  return table(STYLE.card, [
    ...(lead.pictureId ? [row('0', picture)] : []),
    row('20px 20px 0', markup`${label(lead.title, lead.tone)}<h1 style="${STYLE.heading}">${lead.text}</h1>`),
    ...details.map(detail),
    ...(caution ? [row('16px 20px 0', warning)] : []),
    row('20px', markup`<a href="${lead.link}" style="${STYLE.button}">${action}</a>`),
  ]);
}

function smallCard({ title, tone, text, link: address, pictureId }: Story): Html {
  const picture = markup`<td width="${SMALL_PICTURE}" style="padding:12px 12px 12px 0"><img src="cid:${pictureId}" alt="" width="${SMALL_PICTURE}" height="${SMALL_PICTURE}" style="display:block;border-radius:12px"></td>`;
  const words = markup`<a href="${address}" style="display:block;text-decoration:none">${label(title, tone)}<p style="${STYLE.prose}">${text}</p></a>`;
  return table(
    STYLE.card,
    markup`<tr><td style="padding:16px 12px 16px 20px">${words}</td>${pictureId && picture}</tr>`,
  );
}

export function letterAsHtml(letter: Letter): string {
  const { others, more, details } = letter;
  const links = markup`${link(letter.unsubscribeLink, 'Unsubscribe')} &nbsp;·&nbsp; ${link(letter.settingsLink, 'Email settings')}`;
  const rows = [
    row('0', leadCard(letter)),
    ...others.map((story) => row('12px 0 0', smallCard(story))),
    ...(more ? [row('16px 4px 0', markup`<p style="${STYLE.prose}">${link(more.link, more.label)}</p>`)] : []),
    row('24px 4px 0', markup`<p style="${STYLE.note}">${letter.reason}<br>${links}</p>`),
  ];
  const preview = [...details.map((parts) => parts.join(': ')), ...others.map(({ text }) => text)];
  return htmlPage(letter.subject, rows, preview.slice(0, 2).join(' · '));
}
