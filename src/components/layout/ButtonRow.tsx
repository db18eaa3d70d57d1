import type { ReactNode } from 'react';

import { spacing } from '@/theme/theme';

import { WrappingRow } from './WrappingRow';

type ButtonRowProps = { children: ReactNode };

export const ButtonRow = ({ children }: ButtonRowProps): ReactNode => (
  <WrappingRow minCellWidth={124} gap={spacing.sm}>
    {children}
  </WrappingRow>
);
