import { readConfig, serverConfigSchema } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://dueback@127.0.0.1/dueback',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Dueback <dueback@example.com>',
  AUTH_SECRET: 'x'.repeat(32),
};

const readServerConfig = (overrides) =>
  readConfig(serverConfigSchema, { ...REQUIRED_VARIABLES, ...overrides });

test('fills in the defaults', () => {
  expect(readServerConfig()).toMatchObject({
    PORT: 3000,
    TRUST_PROXY_HOPS: 0,
    COOPS_BASE_URL: 'https://api.tidesandcurrents.noaa.gov',
    NWS_BASE_URL: 'https://api.weather.gov',
  });
});

test.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
  expect(() => readServerConfig({ [name]: undefined })).toThrow(`${name} is not set`);
});

test.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/dueback'],
  ['SMTP_URL', '127.0.0.1:25'],
  ['MAIL_FROM', 'Dueback'],
  ['AUTH_SECRET', 'x'.repeat(31)],
  ['PORT', '65536'],
  ['TRUST_PROXY_HOPS', 'true'],
  ['COOPS_BASE_URL', 'example.com'],
  ['NWS_BASE_URL', 'ftp://example.com'],
])('names %s when it is %s, without repeating the value', (name, value) => {
  expect(() => readServerConfig({ [name]: value })).toThrow(`${name} must`);
  expect(() => readServerConfig({ [name]: value })).not.toThrow(value);
});
