import type { ReactNode } from 'react';

import { EditorContent } from '@/components/form/EditorContent';
import { useRecord } from '@/hooks/records/useRecord';
import {
  useCreateShow,
  useDuplicateShow,
  useUpdateShow,
} from '@/hooks/shows/useShows';
import { useToday } from '@/hooks/useToday';
import type { StackRouteProps } from '@/types/navigation';
import { pickChangedFields } from '@/utils/changes';
import { getDuplicateDate, toShowFormValues } from '@/utils/shows/showForm';

import { ShowForm } from './ShowForm';

const NewShowForm = (): ReactNode => {
  const today = useToday();
  const createShow = useCreateShow();

  return (
    <ShowForm
      title="New show"
      defaultValues={toShowFormValues(null, today)}
      onSave={createShow}
    />
  );
};

type SavedShowFormProps = { mode: 'edit' | 'duplicate'; showId: string };

const SavedShowForm = ({ mode, showId }: SavedShowFormProps): ReactNode => {
  const today = useToday();
  const showQuery = useRecord('show', showId);
  const updateShow = useUpdateShow(showId);
  const duplicateShow = useDuplicateShow(showId);

  return (
    <EditorContent query={showQuery} recordName="show">
      {show =>
        mode === 'edit' ? (
          <ShowForm
            title="Edit show"
            defaultValues={toShowFormValues(show, show.date)}
            onSave={async fields => {
              await updateShow(pickChangedFields(show, fields));
              return showId;
            }}
          />
        ) : (
          <ShowForm
            title="Duplicate show"
            notice="The new show gets its own copy of the setlist."
            defaultValues={toShowFormValues(
              show,
              getDuplicateDate(show.date, today),
            )}
            onSave={duplicateShow}
          />
        )
      }
    </EditorContent>
  );
};

export const ShowEditorScreen = ({
  route: { params },
}: StackRouteProps<'ShowEditor'>): ReactNode =>
  params.mode === 'create' ? <NewShowForm /> : <SavedShowForm {...params} />;
