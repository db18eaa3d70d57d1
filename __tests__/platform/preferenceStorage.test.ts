import { createPreferenceStorage } from '@/platform/preferenceStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

it('reads a value that an earlier instance stored', async () => {
  await createPreferenceStorage().setItem('theme', 'dark');

  expect(await createPreferenceStorage().getItem('theme')).toBe('dark');
});

it('returns null for a key after clearing', async () => {
  const storage = createPreferenceStorage();
  await storage.setItem('theme', 'dark');

  await storage.clear();

  expect(await storage.getItem('theme')).toBeNull();
});
