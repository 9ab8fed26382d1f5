// A real mail server and a real gateway on loopback. Each accepts everything, until `treat` tells
// it to `refuse` or `hang` for some member; `release` then cuts off what was left hanging.
import { once } from 'node:events';
import http from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

function receiver(keyOf) {
  const treatments = new Map();
  const attempts = [];
  const hanging = [];
  const attemptsFor = member => attempts.filter(({ keys }) => keys.includes(keyOf(member)));
  return {
    attempts,
    hanging,
    attemptsFor,
    acceptedFor: member => attemptsFor(member).flatMap(({ accepted }) => accepted ?? []),
    treat: (member, treatment) => treatments.set(keyOf(member), treatment),
    treatmentOf: keys => keys.map(key => treatments.get(key)).find(Boolean) ?? 'accept',
    release: () => hanging.splice(0).forEach(cutOff => cutOff()),
  };
}

function parseMail(source) {
  const [headers, body] = source.split(/\r\n\r\n(.*)/s);
  const decoded = /Encoding: base64/.test(headers)
    ? Buffer.from(body, 'base64').toString()
    : decodeURIComponent(body.replace(/=\r\n/g, '').replace(/=([0-9A-F]{2})/g, '%$1'));
  return { headers, text: decoded.replaceAll('\r\n', '\n').trim() };
}

export async function startMailServer() {
  const mail = receiver(({ user }) => user.email);
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, session, done) {
      session.attempt = { keys: [address] };
      mail.attempts.push(session.attempt);
      const refuse = () =>
        done(Object.assign(new Error(`No mailbox ${address}`), { responseCode: 550 }));
      ({ accept: done, refuse, hang: () => mail.hanging.push(refuse) })[
        mail.treatmentOf([address])
      ]();
    },
    async onData(stream, { attempt }, done) {
      attempt.accepted = parseMail(await text(stream));
      done();
    },
  });
  // A sender that gives up resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    ...mail,
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}

/** It can also `redirect`, to another of its own paths. */
export async function startGateway() {
  const gateway = receiver(({ user }) => user.id);
  const server = http.createServer(async (request, response) => {
    const body = await json(request);
    const keys = body.recipients.map(({ userId }) => userId);
    const attempt = { keys, body, path: request.url, headers: request.headers };
    gateway.attempts.push(attempt);
    const treatment = gateway.treatmentOf(keys);
    if (treatment === 'hang') return gateway.hanging.push(() => response.destroy());
    if (treatment === 'accept') attempt.accepted = body;
    const status = { accept: 204, refuse: 503, redirect: 307 }[treatment];
    response.writeHead(status, { Location: '/elsewhere' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    ...gateway,
    url: `http://clinic:s%40cret@127.0.0.1:${server.address().port}/alerts`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
