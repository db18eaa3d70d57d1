import createBabelConfig from '../babel.config';

const loadConfig = (environment, settings) => {
  jest.replaceProperty(process, 'env', settings);
  return createBabelConfig({ env: name => name === environment });
};

afterEach(() => jest.restoreAllMocks());

it.each(['API_URL', 'MARKETPLACE_URL'])(
  'fails a release build whose %s is not HTTPS',
  name => {
    expect(() =>
      loadConfig('production', { [name]: 'http://example.com' }),
    ).toThrow(`${name} "http://example.com" must start with https://`);
  },
);

it.each([
  ['production', 'https://example.com'],
  ['production', ''],
  ['development', 'http://localhost:8000'],
])('accepts a %s build with API_URL %p', (environment, apiUrl) => {
  expect(() => loadConfig(environment, { API_URL: apiUrl })).not.toThrow();
});
