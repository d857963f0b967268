import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { serverPath } from '../core/paths';
import { readEnvironment, requireSmsUnlessPrivate, settingNames } from './environment';

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['LOG_LEVEL', 'loud'],
  ['DATABASE_URL', 'mysql://user:hunter2@host/db'],
  ['DATABASE_POOL_SIZE', '1'],
  ['PUBLIC_URL', 'nightlife.example.com'],
  ['PUBLIC_URL', 'https://example.com/nightlife'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '10.0.0.0/33'],
  ['PAYMENTS', 'stripe'],
  ['SMS_WEBHOOK_SECRET', 'hunter2'],
  ['SMTP_URL', 'https://user:hunter2@mail.example.com'],
  ['ANDROID_FINGERPRINTS', 'AB:CD'],
])('%s=%s is refused by name, without its value', (name, value) => {
  const read = () => readEnvironment('serve', { [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must`));
  expect(read).not.toThrow(/hunter2/);
});

test('every wrong setting is reported at once', () => {
  expect(() => readEnvironment('serve', { PORT: '-1', PAYMENTS: 'x' })).toThrow(
    /^PORT.*\nPAYMENTS/,
  );
});

test('half of a group names the other half', () => {
  expect(() => readEnvironment('serve', { SMTP_URL: 'smtp://localhost' })).toThrow(
    'MAIL_FROM must be set along with SMTP_URL.',
  );
});

test('spaces, blanks and a trailing slash are forgiven', () => {
  const typed = {
    PORT: '',
    PUBLIC_URL: ' https://Example.com/ ',
    TRUSTED_PROXIES: '::1, 10.0.0.0/8',
  };
  expect(readEnvironment('serve', typed)).toEqual({
    PORT: 4000,
    PUBLIC_URL: 'https://example.com',
    TRUSTED_PROXIES: ['::1', '10.0.0.0/8'],
  });
});

test.each(['demo', 'stand-in'])('%s takes no host or real database from the shell', (mode) => {
  const shell = { HOST: '0.0.0.0', DATABASE_URL: 'postgres://live/nightlife' };
  expect(readEnvironment(mode, shell)).toEqual({ PORT: 4000 });
});

test.each([{ HOST: '0.0.0.0' }, { PUBLIC_URL: 'https://example.com' }, { TRUSTED_PROXIES: '::1' }])(
  'with %o codes may not be printed',
  (settings) => {
    expect(() => requireSmsUnlessPrivate(readEnvironment('serve', settings))).toThrow(
      /^SMS_WEBHOOK_URL/,
    );
  },
);

test('the manual describes every setting', () => {
  const manual = readFileSync(serverPath('../docs/operating.md'), 'utf8');
  expect(settingNames.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});
