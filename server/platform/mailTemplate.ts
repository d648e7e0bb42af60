import escape from 'lodash/escape';

export interface MailContent {
  subject: string;
  paragraphs: string[];
  /** `path` is an app address, such as `/inbox`. */
  link?: { label: string; path: string };
  footnote?: string;
}

interface RenderedMail {
  subject: string;
  text: string;
  html: string;
}

function renderHtml({ subject, paragraphs, link, footnote }: MailContent, publicUrl: string): string {
  const button = link
    ? `<p style="margin:24px 0"><a href="${escape(publicUrl + link.path)}" style="display:inline-block;padding:14px 24px;border-radius:16px;background:#5B4CCC;color:#FFFFFF;font-weight:600;text-decoration:none">${escape(link.label)}</a></p>`
    : '';
  return `<!doctype html>
<html lang="en"><body style="margin:0;padding:24px;background:#FBFCFD;color:#000000;font:15px/1.5 Helvetica,Arial,sans-serif">
<div style="max-width:520px;margin:0 auto;padding:32px;border:1px solid #E0E5EB;border-radius:24px;background:#FFFFFF">
<p style="margin:0;color:#5B4CCC;font-weight:700">Orrery</p>
<h1 style="margin:8px 0 16px;font-size:22px">${escape(subject)}</h1>
${paragraphs.map((paragraph) => `<p>${escape(paragraph)}</p>`).join('\n')}
${button}
${footnote ? `<p style="margin:0;color:#454545;font-size:13px">${escape(footnote)}</p>` : ''}
</div></body></html>`;
}

export function renderMail(content: MailContent, publicUrl: string): RenderedMail {
  const { subject, paragraphs, link, footnote } = content;
  const textBlocks = [...paragraphs, link && `${link.label}:\n${publicUrl}${link.path}`, footnote];
  return {
    subject,
    text: `${textBlocks.filter(Boolean).join('\n\n')}\n`,
    html: renderHtml(content, publicUrl),
  };
}
