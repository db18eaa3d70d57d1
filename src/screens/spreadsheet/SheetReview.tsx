import { useMemo, useState, type ReactNode } from 'react';

import { ProgressBar } from '@/components/feedback/ProgressBar';
import { ProgressPanel } from '@/components/feedback/ProgressPanel';
import { StackScreen } from '@/components/screen/StackScreen';
import { useImportPreview } from '@/hooks/spreadsheet/useImportPreview';
import { useItemImport } from '@/hooks/spreadsheet/useItemImport';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenCollection } from '@/hooks/useOpenCollection';
import { useProgressTask } from '@/hooks/useProgressTask';
import { useToast } from '@/hooks/useToast';
import type { ImportChoices, Sheet } from '@/types/spreadsheet';
import {
  createDefaultChoices,
  isAnswered,
} from '@/utils/spreadsheet/questions';

import { ImportFooter } from './ImportFooter';
import { PreviewHeader } from './PreviewHeader';
import { PreviewList } from './PreviewList';
import { ReadingScreen, SCREEN_TITLE } from './ReadingScreen';

const MAX_ROW_COUNT_WITHOUT_PROGRESS = 1000;

type SheetReviewProps = { fileName: string; sheet: Sheet };

export const SheetReview = ({
  fileName,
  sheet,
}: SheetReviewProps): ReactNode => {
  const { formatCount } = useFormatters();
  const showToast = useToast();
  const openCollection = useOpenCollection();
  const [choices, setChoices] = useState(() => createDefaultChoices(sheet));
  const [skipsDuplicates, setSkipsDuplicates] = useState(true);
  const { query, progressFraction } = useImportPreview(sheet, choices);
  const importItems = useItemImport();
  const importTask = useProgressTask();

  const preview = query.data;
  const items = useMemo(
    () =>
      preview?.items.filter(
        ({ rowNumber }) =>
          !skipsDuplicates || !preview.duplicateRowNumbers.has(rowNumber),
      ) ?? [],
    [preview, skipsDuplicates],
  );

  if (preview === undefined) {
    return (
      <ReadingScreen
        stepTitle="Checking the rows"
        fileName={fileName}
        progressFraction={progressFraction}
        error={query.error}
      />
    );
  }
  if (importTask.isRunning) {
    return (
      <StackScreen title={SCREEN_TITLE}>
        <ProgressPanel
          title={`Importing ${formatCount(items.length, 'item')}`}
          detail="If you cancel, none of them is added."
          fraction={importTask.fraction}
          onCancel={importTask.cancelTask}
        />
      </StackScreen>
    );
  }

  const startImport = () =>
    importTask.startTask(async progress => {
      await importItems({ items, progress });
      const isAnyOwned = items.some(item => item.instrument.status === 'owned');
      openCollection({ status: isAnyOwned ? 'owned' : 'sold' });
      showToast({ message: `Imported ${formatCount(items.length, 'item')}` });
    });
  const changeChoices = (changes: Partial<ImportChoices>) =>
    setChoices({ ...choices, ...changes });
  const reviewProps = { preview, items, choices, onChange: changeChoices };

  return (
    <StackScreen
      title={SCREEN_TITLE}
      scrollable={false}
      footer={
        <>
          {query.isPlaceholderData &&
            sheet.rows.length > MAX_ROW_COUNT_WITHOUT_PROGRESS && (
              <ProgressBar
                label="Checking the rows"
                fraction={progressFraction}
              />
            )}
          <ImportFooter
            itemCount={items.length}
            problemCount={preview.problems.length}
            openQuestionCount={
              preview.questions.filter(
                question => !isAnswered(question, choices.formats),
              ).length
            }
            isUpdating={query.isPlaceholderData}
            hasFailed={importTask.error !== null}
            onImport={startImport}
          />
        </>
      }
    >
      <PreviewList
        {...reviewProps}
        header={<PreviewHeader {...reviewProps} fileName={fileName} />}
        firstRowNumber={sheet.rows[0].rowNumber}
        skipsDuplicates={skipsDuplicates}
        onSkipsDuplicatesChange={setSkipsDuplicates}
      />
    </StackScreen>
  );
};
