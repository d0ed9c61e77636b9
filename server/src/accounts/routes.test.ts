import { MINUTE_MS } from '@pilates/core';
import PostalMime from 'postal-mime';
import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { PASSWORD, startServer } from '../../../test/server';

const NEW_PASSWORD = 'cadillac tower';
const inbox = [];
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData(stream, _session, done) {
    buffer(stream).then((raw) => {
      inbox.push(raw);
      done();
    }, done);
  },
});
let api, her;

beforeAll(async () => {
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  api = await startServer({ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
});
beforeEach(async () => {
  her = await api.signUp();
});
afterAll(async () => {
  await api.close();
  await new Promise((resolve) => smtp.close(resolve));
});

const auth = (action, body) => api.call('POST', `/auth/${action}`, body);
const signIn = (password) => auth('sign-in', { email: her.email, password });
const refresh = ({ refreshToken }) => auth('refresh', { refreshToken });

test('sign-up refuses a taken email in any case, and a short password', async () => {
  expect((await auth('sign-up', { email: her.email.toUpperCase(), password: PASSWORD })).body.code).toBe('emailTaken');
  const short = await auth('sign-up', { email: 'new@example.com', password: 'short' });
  expect(short.body.fields).toEqual({ password: { code: 'tooShort', limit: 8 } });
});

test('sign-in answers a wrong password and an unknown email alike', async () => {
  expect((await signIn(PASSWORD)).body.instructor.email).toBe(her.email);
  const unknown = await auth('sign-in', { email: 'nobody@example.com', password: PASSWORD });
  expect(await signIn('wrong')).toMatchObject({ status: 401, body: unknown.body });
});

test('a refresh token works until its successor is used', async () => {
  api.clock.now += 15 * MINUTE_MS;
  expect((await her.call('GET', '/me')).status).toBe(401);
  await refresh(her);
  const { body: next } = await refresh(her);
  expect((await api.callWith(next.accessToken)('GET', '/me')).status).toBe(200);
  expect((await refresh(next)).status).toBe(200);
  expect((await refresh(her)).status).toBe(401);
});

test('sign-out ends both tokens of that device only', async () => {
  const { body: tablet } = await signIn(PASSWORD);
  await auth('sign-out', { refreshToken: her.refreshToken });
  expect((await her.call('GET', '/me')).status).toBe(401);
  expect((await refresh(her)).status).toBe(401);
  expect((await refresh(tablet)).status).toBe(200);
});

test('changing the password needs the old one, and signs other devices out', async () => {
  const { body: tablet } = await signIn(PASSWORD);
  const change = (currentPassword) =>
    her.call('POST', '/auth/change-password', { currentPassword, newPassword: NEW_PASSWORD });
  expect((await change('wrong')).status).toBe(400);
  expect((await change(PASSWORD)).status).toBe(204);
  expect((await refresh(tablet)).status).toBe(401);
  expect((await refresh(her)).status).toBe(200);
  expect((await signIn(NEW_PASSWORD)).status).toBe(200);
});

test('deleting the account needs the password, and tells her devices', async () => {
  await her.create('members', { name: 'Hana' });
  expect((await her.call('DELETE', '/me', { password: 'wrong' })).status).toBe(400);
  expect((await her.call('DELETE', '/me', { password: PASSWORD })).status).toBe(204);
  expect((await refresh(her)).body.code).toBe('accountDeleted');
  expect((await signIn(PASSWORD)).status).toBe(401);
});

describe('resetting the password', () => {
  const confirm = (code) => auth('confirm-reset', { email: her.email, code, password: NEW_PASSWORD });

  async function mailedCode() {
    await auth('request-reset', { email: her.email });
    await api.services.mailer.flush();
    const mail = await PostalMime.parse(inbox.pop());
    expect(mail.to).toMatchObject([{ address: her.email }]);
    return /\d{8}/.exec(mail.text)[0];
  }

  test('a code works once, and signs every device out', async () => {
    const code = await mailedCode();
    api.clock.now += 10 * MINUTE_MS - 1;
    expect((await confirm(code)).status).toBe(200);
    expect((await confirm(code)).status).toBe(400);
    expect((await refresh(her)).status).toBe(401);
    expect((await signIn(NEW_PASSWORD)).status).toBe(200);
  });

  test('a code expires after ten minutes', async () => {
    const code = await mailedCode();
    api.clock.now += 10 * MINUTE_MS;
    expect((await confirm(code)).body.fields).toEqual({ code: { code: 'wrongCode' } });
  });

  test('five wrong tries void a code', async () => {
    const code = await mailedCode();
    for (let tries = 0; tries < 5; tries++) await confirm('wrong');
    expect((await confirm(code)).status).toBe(400);
  });

  test('an unknown email gets the same reply and no mail', async () => {
    expect((await auth('request-reset', { email: 'nobody@example.com' })).status).toBe(204);
    await api.services.mailer.flush();
    expect(inbox).toEqual([]);
  });
});
