import { useContext } from 'react';

import { ThemeContext } from '@/store/ThemeContext';
import type { Theme } from '@/theme/theme';

export const useTheme = (): Theme => useContext(ThemeContext);
