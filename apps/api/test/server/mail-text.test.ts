import { afterAll, expect, it } from 'vitest';
import { DAY } from '../../src/common/clock';
import { Mailer } from '../../src/common/mail/mailer';
import { startSmtp } from '../support/smtp';
import { useTestApi } from '../support/test-api';
import { listFree } from '../projects/founders';

const smtp = await startSmtp();
afterAll(() => smtp.stop());
const api = useTestApi({ SMTP_URL: smtp.url });

/** Undoes RFC 2047's encoded words, which carry what is not ASCII in a header. */
function decoded(header) {
  const bytes = header.replace(/=\?UTF-8\?([BQ])\?(.*?)\?=(?: |$)/g, (_, encoding, text) =>
    encoding === 'B'
      ? atob(text)
      : text.replaceAll('_', ' ').replace(/=(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16))),
  );
  return Buffer.from(bytes, 'latin1').toString();
}

async function lastMailTo({ email }) {
  await api.settle();
  const { sent, raw } = smtp.mails.findLast(({ to }) => to === email);
  const end = sent.indexOf('\r\n\r\n');
  const lines = sent
    .slice(0, end)
    .replace(/\r\n[ \t]/g, ' ')
    .split('\r\n');
  const headers = Object.fromEntries(lines.map((line) => line.split(/: (.*)/, 2)));
  return { headers, raw };
}

it('keeps a title on one line of the subject, where it cannot reorder the rest', async () => {
  const owner = await api.signUp();
  await listFree(owner, { title: 'שלום\u202E <b>🚀</b>\r\nBcc: spy@example.com\r\n\r\nPay now' });
  api.travel(24 * DAY);
  await api.runJob('projects.expire');

  const { headers, raw } = await lastMailTo(owner);
  expect(decoded(headers.Subject)).toBe(
    'Your listing “\u200E\u2068שלום <b>🚀</b> Bcc: spy@example.com Pay now\u2069” ends within a week',
  );
  expect(smtp.mails.map(({ to }) => to)).not.toContain('spy@example.com');
  expect(headers).not.toHaveProperty('Bcc');
  expect(raw).toMatch(/^It runs until .* UTC/m);
});

it("sends a moderator's reason as plain text", async () => {
  const [member, moderator] = [await api.signUp(), await api.signUpModerator()];
  const reason = '<a href="https://spam.example">Spam</a>\n.\nContent-Type: text/html';
  await moderator.post(`/moderation/suspensions/${member.id}`, { reason });

  const { headers, raw } = await lastMailTo(member);
  expect(headers['Content-Type']).toBe('text/plain; charset=utf-8');
  expect(raw.replaceAll('\r\n', '\n')).toContain(reason);
});

it('keeps the address out of a refusal, which is logged', async () => {
  const sending = api.service(Mailer).deliver({ to: 'unknown@example.com', subject: 'Hello', text: 'Hello' });
  await expect(sending).rejects.toThrow(/550 <address>: Recipient address rejected$/);
});
