// The app's look in the HTML that mail clients understand: tables and inline styles, with nothing fetched.
import { palette } from '@pet-social/kit/src/tokens';
import escapeHtml from 'escape-html';

export class Html {
  constructor(readonly source: string) {}
}

type Content = string | number | Html | Html[] | undefined;

function toSource(content: Content = ''): string {
  if (Array.isArray(content)) return content.map(toSource).join('');
  return content instanceof Html ? content.source : escapeHtml(String(content));
}

/** Escapes every value but other markup, so members' text stays text. */
export function markup(strings: TemplateStringsArray, ...values: Content[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(toSource)));
}

export const COLUMN_WIDTH = 520;
const FONT = "font-family:-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

export const STYLE = {
  card: `background:${palette.card};border:1px solid ${palette.hairline};border-radius:16px;overflow:hidden`,
  heading: `margin:0;font-size:24px;line-height:30px;font-weight:700;color:${palette.bright}`,
  prose: `margin:0;font-size:16px;line-height:23px;color:${palette.bright}`,
  note: `margin:0;font-size:13px;line-height:20px;color:${palette.soft}`,
  label: 'margin:0 0 4px;font-size:12px;line-height:16px;font-weight:600;letter-spacing:.9px;text-transform:uppercase',
  link: `color:${palette.action}`,
  button: `display:inline-block;padding:12px 20px;border:0;border-radius:8px;font-size:16px;line-height:23px;font-weight:600;text-decoration:none;background:${palette.action};color:${palette.page}`,
};

export function table(style: string, rows: Html | Html[]): Html {
  return markup`<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="table-layout:fixed;${style}">${rows}</table>`;
}

export function row(padding: string, content: Html): Html {
  return markup`<tr><td style="padding:${padding}">${content}</td></tr>`;
}

/** `preview` is what an inbox shows after the subject. */
export function htmlPage(title: string, rows: Html[], preview = ''): string {
  const brand = markup`<p style="${STYLE.prose};font-weight:700;${STYLE.link}">Pet Social Profile</p>`;
  const column = table(`max-width:${COLUMN_WIDTH}px;text-align:left`, [row('0 4px 16px', brand), ...rows]);
  return markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="dark"><title>${title}</title></head>
<body style="margin:0;background:${palette.page}"><div style="display:none">${preview}</div>
${table(`background:${palette.page};${FONT};word-wrap:break-word`, markup`<tr><td align="center" style="padding:24px 16px">${column}</td></tr>`)}
</body></html>`.source;
}
