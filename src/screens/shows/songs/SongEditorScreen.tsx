import type { ReactNode } from 'react';

import { EditorContent } from '@/components/form/EditorContent';
import { useRecord } from '@/hooks/records/useRecord';
import type { StackRouteProps } from '@/types/navigation';

import { SongForm } from './SongForm';

type SavedSongFormProps = { presetId: string };

const SavedSongForm = ({ presetId }: SavedSongFormProps): ReactNode => {
  const presetQuery = useRecord('song_preset', presetId);

  return (
    <EditorContent query={presetQuery} recordName="song">
      {preset => <SongForm showId={preset.showId} preset={preset} />}
    </EditorContent>
  );
};

export const SongEditorScreen = ({
  route: { params },
}: StackRouteProps<'SongEditor'>): ReactNode => {
  if (params.mode === 'edit') {
    return <SavedSongForm presetId={params.presetId} />;
  }
  const { showId, instrumentId, tuningId } = params;
  return (
    <SongForm
      showId={showId}
      preset={null}
      defaults={{ instrumentId, tuningId }}
    />
  );
};
