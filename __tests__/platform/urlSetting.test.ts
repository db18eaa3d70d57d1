import { parseUrlSetting } from '@/platform/urlSetting';

const release = { requireHttps: true };
const debug = { requireHttps: false };

it.each([undefined, ''])('treats %p as unset', value => {
  expect(parseUrlSetting('API_URL', value, release)).toBeNull();
});

it('accepts HTTPS in a release build', () => {
  expect(parseUrlSetting('API_URL', 'https://sync.example', release)).toBe(
    'https://sync.example',
  );
});

it('rejects HTTP in a release build', () => {
  expect(() =>
    parseUrlSetting('API_URL', 'http://sync.example', release),
  ).toThrow('API_URL "http://sync.example" must start with https://');
});

it('accepts HTTP in a debug build', () => {
  expect(parseUrlSetting('API_URL', 'http://localhost:8000', debug)).toBe(
    'http://localhost:8000',
  );
});

it('rejects a value without a scheme', () => {
  expect(() => parseUrlSetting('API_URL', 'localhost:8000', debug)).toThrow(
    'must start with https:// or http://',
  );
});
