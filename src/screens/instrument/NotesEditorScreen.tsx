import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { EditorContent } from '@/components/form/EditorContent';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useUpdateInstrument } from '@/hooks/instrument/useUpdateInstrument';
import { useInstrument } from '@/hooks/records/useInstrument';
import { useToast } from '@/hooks/useToast';
import type { InstrumentSummary } from '@/types/instruments';
import type { StackRouteProps } from '@/types/navigation';
import { pickChangedFields } from '@/utils/changes';
import { longTextSchema } from '@/utils/fieldSchemas';

const notesFormSchema = z.object({ notes: longTextSchema });

type NotesFormProps = { instrument: InstrumentSummary };

const NotesForm = ({ instrument }: NotesFormProps): ReactNode => {
  const showToast = useToast();
  const updateInstrument = useUpdateInstrument(instrument.id);
  const form = useForm({
    resolver: zodResolver(notesFormSchema),
    defaultValues: { notes: instrument.notes },
  });

  return (
    <FormScreen
      title={instrument.name}
      form={form}
      onSave={async values => {
        await updateInstrument(pickChangedFields(instrument, values));
        showToast({ message: 'Notes saved' });
      }}
    >
      <TextField
        autoFocus
        multiline
        control={form.control}
        name="notes"
        label="Notes"
        style={styles.notes}
      />
    </FormScreen>
  );
};

export const NotesEditorScreen = ({
  route,
}: StackRouteProps<'NotesEditor'>): ReactNode => {
  const instrumentQuery = useInstrument(route.params.instrumentId);

  return (
    <EditorContent query={instrumentQuery} recordName="instrument">
      {instrument => <NotesForm instrument={instrument} />}
    </EditorContent>
  );
};

const styles = StyleSheet.create({ notes: { minHeight: 240 } });
