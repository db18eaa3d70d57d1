import type { SystemAppearance } from '@/types/platform';
import type { Preferences } from '@/types/preferences';

type FakeSystemAppearance = SystemAppearance & Pick<Preferences, 'theme'>;

export const createFakeSystemAppearance = (): FakeSystemAppearance => {
  const appearance: FakeSystemAppearance = {
    theme: 'system',
    setTheme: theme => {
      appearance.theme = theme;
    },
  };
  return appearance;
};
