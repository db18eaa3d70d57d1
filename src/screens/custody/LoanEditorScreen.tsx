import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { ChipsField } from '@/components/form/ChipsField';
import { DateField } from '@/components/form/DateField';
import { EditorContent } from '@/components/form/EditorContent';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { SuggestionField } from '@/components/form/SuggestionField';
import { useBorrowers, useCustodyEditorData } from '@/hooks/custody/useCustody';
import { useDependentValidation } from '@/hooks/custody/useDependentValidation';
import { useDeleteEntry } from '@/hooks/history/useDeleteEntry';
import { useSaveEntry } from '@/hooks/history/useSaveEntry';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import type { CustodyEditorData } from '@/types/custody';
import type { StackRouteProps } from '@/types/navigation';
import { createEmptyLoan, loanFormSchema } from '@/utils/custody/custodyForms';
import { formatLoanTitle } from '@/utils/custody/custodyText';

import { EditorHeading } from './EditorHeading';

const KIND_OPTIONS = [
  { value: 'loan', label: 'Loan', icon: 'account-arrow-right-outline' },
  { value: 'repair', label: 'Repair', icon: 'wrench-outline' },
] as const;

const FIELD_LABELS = {
  loan: { borrower: 'Lent to', lentDate: 'Lent on' },
  repair: { borrower: 'Repair shop', lentDate: 'Dropped off' },
};

const LoanForm = ({
  instrument,
  entry: loan,
}: CustodyEditorData<'loan'>): ReactNode => {
  const today = useToday();
  const showToast = useToast();
  const saveLoan = useSaveEntry('loan');
  const deleteLoan = useDeleteEntry('loan', 'Removed from the history');
  const form = useForm({
    resolver: zodResolver(loanFormSchema),
    defaultValues: loan ?? createEmptyLoan(today),
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const { data: borrowers = [] } = useBorrowers(kind);
  useDependentValidation(form, 'lentDate');

  return (
    <FormScreen
      title={loan ? `Edit ${loan.kind}` : 'Lend'}
      form={form}
      onSave={async fields => {
        await saveLoan({ instrumentId: instrument.id, initial: loan, fields });
        showToast({
          message: loan ? 'Changes saved' : formatLoanTitle(fields),
        });
      }}
      deleteAction={
        loan
          ? {
              label: `Delete ${loan.kind}`,
              confirmation: {
                title: `Delete “${formatLoanTitle(loan)}”?`,
                message: `It is removed from the history of ${instrument.name}.`,
                confirmLabel: 'Delete',
              },
              onDelete: () => deleteLoan(loan.id),
            }
          : undefined
      }
    >
      <EditorHeading instrument={instrument} />
      <ChipsField
        control={control}
        name="kind"
        label="Reason"
        options={KIND_OPTIONS}
      />
      <SuggestionField
        control={control}
        name="borrower"
        label={FIELD_LABELS[kind].borrower}
        placeholder="Name"
        autoCapitalize="words"
        autoCorrect={false}
        suggestions={borrowers}
      />
      <FieldRow>
        <DateField
          control={control}
          name="lentDate"
          label={FIELD_LABELS[kind].lentDate}
          maximumDate={today}
        />
        <DateField
          control={control}
          name="dueDate"
          label="Due back"
          clearable
        />
      </FieldRow>
      {loan && (
        <DateField
          control={control}
          name="returnedDate"
          label="Returned on"
          placeholder="Not yet"
          maximumDate={today}
          clearable
        />
      )}
    </FormScreen>
  );
};

export const LoanEditorScreen = ({
  route,
}: StackRouteProps<'LoanEditor'>): ReactNode => {
  const { instrumentId, loanId } = route.params;
  const editorQuery = useCustodyEditorData('loan', instrumentId, loanId);

  return (
    <EditorContent
      query={editorQuery}
      recordName={loanId ? 'loan' : 'instrument'}
    >
      {editorData => <LoanForm {...editorData} />}
    </EditorContent>
  );
};
