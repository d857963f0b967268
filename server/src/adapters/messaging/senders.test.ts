import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { nextMobile } from '../../../test/builders/accounts';
import { refusalOf, startTestServer } from '../../../test/testServer';
import { smtpMail } from './smtpMail';
import { webhookSms } from './webhookSms';

const secret = 'a secret that only the operator knows';
const texts = [];
let answer;
beforeEach(() => {
  answer = (response) => response.end();
});

const carrier = createServer(async (request, response) => {
  texts.push({ url: request.url, headers: request.headers, body: await readText(request) });
  answer(response);
}).listen(0, '127.0.0.1');
await once(carrier, 'listening');
const url = `http://127.0.0.1:${carrier.address().port}/sms`;

const mails = [];
const postOffice = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _, done) =>
    done(password === 'p@ss' ? null : new Error('Wrong password'), { user: username }),
  onRcptTo: ({ address }, _, done) => done(address.startsWith('gone') ? new Error('No') : null),
  async onData(stream, { envelope }, done) {
    mails.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await readText(stream) });
    done();
  },
});
await once(postOffice.listen(0, '127.0.0.1'), 'listening');

afterAll(() => {
  carrier.closeAllConnections();
  carrier.close();
  postOffice.close();
});

const server = await startTestServer({
  settings: { mode: 'serve' },
  ports: {
    sms: webhookSms({ url, secret }),
    mail: smtpMail({
      url: `smtp://nightlife:p%40ss@127.0.0.1:${postOffice.server.address().port}`,
      from: 'Nightlife <codes@example.com>',
    }),
  },
});

async function signUpByText() {
  const mobile = nextMobile();
  await server.connect().requestCode({ body: { mobile } });
  const [code] = JSON.parse(texts.at(-1).body).text.match(/\d{6}/);
  const profile = { name: 'Sam', email: `${mobile}@example.com`, dob: '1990-01-01' };
  const { token } = await server.connect().verifyCode({ body: { mobile, code, profile } });
  return { mobile, api: server.connect(token) };
}

test('the code reaches the webhook, signed, and signs the person up', async () => {
  const { mobile, api } = await signUpByText();
  const { headers, body } = texts.at(-1);
  const signed = `${headers['nightlife-timestamp']}.${body}`;
  const signature = createHmac('sha256', secret).update(signed).digest('hex');
  expect(headers['nightlife-signature']).toBe(`sha256=${signature}`);
  expect(JSON.parse(body).to).toBe(mobile);
  expect((await api.getMe()).mobile).toBe(mobile);
});

test('a failed text is reported and is not one of the five', async () => {
  const body = { mobile: nextMobile() };
  const send = () => server.connect().requestCode({ body });
  answer = (response) => response.writeHead(502).end();
  for (let attempt = 0; attempt < 6; attempt++) {
    expect(await refusalOf(send())).toMatchObject({ status: 503, code: 'code_not_sent' });
  }
  answer = (response) => response.end();
  for (let attempt = 0; attempt < 5; attempt++) await send();
  expect(await refusalOf(send())).toMatchObject({ code: 'too_many_codes' });
});

test('a webhook that redirects or never answers is a failed send', async () => {
  const message = { to: nextMobile(), text: 'Hello' };
  answer = (response) => response.writeHead(307, { location: '/elsewhere' }).end();
  await expect(webhookSms({ url, secret }).send(message)).rejects.toThrow('307');
  expect(texts.map((each) => each.url)).not.toContain('/elsewhere');
  answer = () => {};
  const impatient = webhookSms({ url, secret, timeoutMs: 20 });
  await expect(impatient.send(message)).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('the code for a new address goes out by SMTP, and a rejected address is reported', async () => {
  const { api } = await signUpByText();
  const rejected = api.requestContactCode({ body: { email: 'gone@example.com' } });
  expect(await refusalOf(rejected)).toMatchObject({ code: 'code_not_sent' });

  const email = "o'neil+nights@example.com";
  await api.requestContactCode({ body: { email } });
  expect(mails.map(({ to }) => to)).toEqual([[email]]);
  expect(mails[0].raw).toContain('From: Nightlife <codes@example.com>');
  const [, code] = mails[0].raw.match(/(\d{6}) is your code/);
  expect((await api.updateMe({ body: { email, code } })).email).toBe(email);
});
