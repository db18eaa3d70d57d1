import type { ReactNode } from 'react';

import { useSheet } from '@/hooks/spreadsheet/useSheet';
import type { StackRouteProps } from '@/types/navigation';

import { ReadingScreen } from './ReadingScreen';
import { SheetReview } from './SheetReview';

export const SpreadsheetImportScreen = ({
  route,
}: StackRouteProps<'SpreadsheetImport'>): ReactNode => {
  const { document } = route.params;
  const { query, progressFraction } = useSheet(document);

  return query.data ? (
    <SheetReview fileName={document.name} sheet={query.data} />
  ) : (
    <ReadingScreen
      stepTitle="Reading the file"
      fileName={document.name}
      progressFraction={progressFraction}
      error={query.error}
    />
  );
};
