import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

function bodyOf(sent: string) {
  const body = sent.slice(sent.indexOf('\r\n\r\n') + 4);
  const bytes = /^Content-Transfer-Encoding: quoted-printable/m.test(sent)
    ? body.replaceAll('=\r\n', '').replace(/=(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)))
    : body;
  return Buffer.from(bytes, 'latin1').toString().replaceAll('\r\n', '\n');
}

/**
 * A mail server on loopback that refuses `unknown@`. Each mail is `{to, sent, raw, text}`,
 * where `raw` has quoted-printable line breaks undone, and `text` is its body as a reader sees it.
 */
export async function startSmtp() {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    hideSTARTTLS: true,
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(
        address.startsWith('unknown@') ? new Error(`<${address}>: Recipient address rejected`) : undefined,
      ),
    async onData(stream, { envelope }, done) {
      const sent = await text(stream);
      const raw = sent.replaceAll('=\r\n', '').replaceAll('=3D', '=');
      mails.push({ to: envelope.rcptTo[0].address, sent, raw, text: bodyOf(sent) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    mails,
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
