import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/**
 * A mail server on loopback that refuses `unknown@`. Each mail is `{to, sent, raw}`,
 * where `raw` has quoted-printable line breaks undone.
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
      mails.push({ to: envelope.rcptTo[0].address, sent, raw });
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
