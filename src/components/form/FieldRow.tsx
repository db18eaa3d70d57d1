import type { ReactNode } from 'react';

import { WrappingRow } from '@/components/layout/WrappingRow';
import { spacing } from '@/theme/theme';

type FieldRowProps = { children: ReactNode };

export const FieldRow = ({ children }: FieldRowProps): ReactNode => (
  <WrappingRow minCellWidth={150} gap={spacing.md}>
    {children}
  </WrappingRow>
);
