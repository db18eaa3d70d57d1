import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';

import { ProgressPanel } from '@/components/feedback/ProgressPanel';
import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { SpreadsheetError } from '@/types/spreadsheet';

export const SCREEN_TITLE = 'Import spreadsheet';

const UNEXPECTED_ERROR_MESSAGE =
  'The file couldn’t be read. Save it again as CSV UTF-8, then import that file.';

type ReadingScreenProps = {
  stepTitle: string;
  fileName: string;
  progressFraction: number;
  error: Error | null;
};

/** Shows the progress or the failure of a step that comes before the preview. */
export const ReadingScreen = ({
  stepTitle,
  fileName,
  progressFraction,
  error,
}: ReadingScreenProps): ReactNode => {
  const { goBack } = useNavigation();

  return (
    <StackScreen title={SCREEN_TITLE}>
      {error ? (
        <EmptyState
          icon="file-alert-outline"
          title="Can’t import this file"
          message={
            error instanceof SpreadsheetError
              ? error.message
              : UNEXPECTED_ERROR_MESSAGE
          }
          action={{ label: 'Choose another file', onPress: goBack }}
        />
      ) : (
        <ProgressPanel
          title={stepTitle}
          detail={fileName}
          fraction={progressFraction || null}
          onCancel={goBack}
        />
      )}
    </StackScreen>
  );
};
