import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Typography } from '@/components/base/Typography';
import { ChipsField } from '@/components/form/ChipsField';
import { DateField } from '@/components/form/DateField';
import { EditorContent } from '@/components/form/EditorContent';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { useCustodyEditorData } from '@/hooks/custody/useCustody';
import { useDependentValidation } from '@/hooks/custody/useDependentValidation';
import { useDeleteEntry } from '@/hooks/history/useDeleteEntry';
import { useSaveEntry } from '@/hooks/history/useSaveEntry';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import type { CustodyEditorData } from '@/types/custody';
import type { StackRouteProps } from '@/types/navigation';
import {
  createEmptyMissingReport,
  missingReportFormSchema,
} from '@/utils/custody/custodyForms';
import { MISSING_KIND_LABELS } from '@/utils/custody/custodyText';

import { EditorHeading } from './EditorHeading';

const KIND_OPTIONS = Object.entries(MISSING_KIND_LABELS).map(
  ([value, label]) => ({ value, label }),
);

const MissingReportForm = ({
  instrument,
  entry: report,
}: CustodyEditorData<'missing_report'>): ReactNode => {
  const today = useToday();
  const showToast = useToast();
  const saveReport = useSaveEntry('missing_report');
  const deleteReport = useDeleteEntry('missing_report', 'Report deleted');
  const form = useForm({
    resolver: zodResolver(missingReportFormSchema),
    defaultValues: report ?? createEmptyMissingReport(today),
  });
  const { control } = form;
  useDependentValidation(form, 'date');

  return (
    <FormScreen
      title={report ? 'Edit report' : 'Report lost or stolen'}
      form={form}
      onSave={async fields => {
        await saveReport({
          instrumentId: instrument.id,
          initial: report,
          fields,
        });
        showToast({ message: report ? 'Changes saved' : 'Marked as missing' });
      }}
      deleteAction={
        report
          ? {
              label: 'Delete report',
              confirmation: {
                title: 'Delete this report?',
                message: `It is removed from the history of ${instrument.name}.`,
                confirmLabel: 'Delete',
              },
              onDelete: () => deleteReport(report.id),
            }
          : undefined
      }
    >
      <EditorHeading instrument={instrument} />
      <ChipsField
        control={control}
        name="kind"
        label="What happened"
        options={KIND_OPTIONS}
      />
      <FieldRow>
        <DateField
          control={control}
          name="date"
          label="Missing since"
          maximumDate={today}
        />
        <TextField
          control={control}
          name="policeReference"
          label="Police reference"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
      <TextField
        control={control}
        name="lastSeenLocation"
        label="Last seen at"
        placeholder="A venue, street or town"
      />
      {report && (
        <DateField
          control={control}
          name="recoveredDate"
          label="Recovered on"
          placeholder="Not yet"
          maximumDate={today}
          clearable
        />
      )}
      <SectionHeader title="For the flyer" />
      <Typography variant="caption" color="textMuted">
        After saving, you can share a one-page PDF with police and shops. It has
        this report, your photos and the serial number, but no prices or home
        location.
      </Typography>
      <TextField
        multiline
        control={control}
        name="distinguishingMarks"
        label="Distinguishing marks"
        placeholder="Dings, stickers, repairs, replaced parts"
      />
      <TextField
        control={control}
        name="contact"
        label="How to reach you"
        placeholder="Phone or email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormScreen>
  );
};

export const MissingReportEditorScreen = ({
  route,
}: StackRouteProps<'MissingReportEditor'>): ReactNode => {
  const { instrumentId, missingReportId } = route.params;
  const editorQuery = useCustodyEditorData(
    'missing_report',
    instrumentId,
    missingReportId,
  );

  return (
    <EditorContent
      query={editorQuery}
      recordName={missingReportId ? 'report' : 'instrument'}
    >
      {editorData => <MissingReportForm {...editorData} />}
    </EditorContent>
  );
};
