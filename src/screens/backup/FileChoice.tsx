import type { ReactNode } from 'react';

import { Button } from '@/components/base/Button';
import { Banner } from '@/components/feedback/Banner';
import { StackScreen } from '@/components/screen/StackScreen';
import { describeImportError } from '@/utils/backup/backupMessages';

import { FormatCard } from './FormatCard';

type FileChoiceProps = {
  isPicking: boolean;
  error: unknown;
  onChooseFile: () => void;
};

export const FileChoice = ({
  isPicking,
  error,
  onChooseFile,
}: FileChoiceProps): ReactNode => (
  <StackScreen
    title="Import"
    footer={
      <Button
        label="Choose a file"
        icon="folder-open-outline"
        busy={isPicking}
        onPress={onChooseFile}
      />
    }
  >
    {error !== null && (
      <Banner
        variant="error"
        title="Nothing was imported"
        message={describeImportError(error)}
      />
    )}
    <FormatCard
      icon="archive-outline"
      title="A Tonecase backup"
      caption="Zip file"
      description="Brings back your gear, photos, history, wishlists and shows. Where this device has the same item, the newer version wins."
      onPress={onChooseFile}
    />
    <FormatCard
      icon="table-large"
      title="A spreadsheet"
      caption="CSV or TSV file"
      description="One row for each item, with any column names. In Excel, Numbers or Google Sheets, save it as CSV first."
      onPress={onChooseFile}
    />
    <Banner
      icon="eye-outline"
      message="You’ll see a preview first. Nothing changes until you confirm."
    />
  </StackScreen>
);
