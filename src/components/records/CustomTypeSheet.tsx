import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/base/Button';
import { Banner } from '@/components/feedback/Banner';
import { ChipsField } from '@/components/form/ChipsField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { BottomSheet, type SheetProps } from '@/components/sheets/BottomSheet';
import { useSaveCustomType } from '@/hooks/editor/useSaveCustomType';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { DuplicateNameError } from '@/types/errors';
import type { InstrumentType } from '@/types/instruments';
import { typeCategorySchema, type TypeCategory } from '@/types/records/catalog';
import {
  customTypeFormSchema,
  type CustomTypeFormValues,
} from '@/utils/editor/customTypeForm';
import { TYPE_CATEGORIES } from '@/utils/typeCategories';

const CATEGORY_OPTIONS = typeCategorySchema.options.map(value => ({
  value,
  label: TYPE_CATEGORIES[value].label,
}));

type CustomTypeFormProps = {
  /** The custom type to edit. Without it, the sheet creates one. */
  type?: InstrumentType | null;
  initialName?: string;
  initialCategory?: TypeCategory;
  /** Called after the write, just before `onClose`. */
  onSaved?: (type: InstrumentType) => void;
  onClose: () => void;
};

const CustomTypeForm = ({
  type = null,
  initialName = '',
  initialCategory = 'other',
  onSaved,
  onClose,
}: CustomTypeFormProps): ReactNode => {
  const saveCustomType = useSaveCustomType();
  const { isRunning, runTask } = useExclusiveTask();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(customTypeFormSchema),
    defaultValues: {
      name: type?.name ?? initialName,
      category: type?.category ?? initialCategory,
      isGuitarLike: type?.isGuitarLike ?? initialCategory === 'guitars',
    },
  });
  const failureMessage = formState.errors.root?.message;

  const saveType = async (values: CustomTypeFormValues) => {
    try {
      const savedType = await saveCustomType({ initial: type, fields: values });
      onSaved?.(savedType);
      onClose();
    } catch (error) {
      if (error instanceof DuplicateNameError) {
        setError('name', { message: `“${values.name}” already exists` });
      } else {
        setError('root', { message: 'Couldn’t save. Try again.' });
      }
    }
  };

  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Lap Steel, Theremin…"
        autoCapitalize="words"
        autoFocus={!type && initialName === ''}
        returnKeyType="done"
      />
      <ChipsField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
      <SwitchField
        control={control}
        name="isGuitarLike"
        label="Has guitar specs"
        hint="Scale length, strings, frets, woods and pickups"
      />
      {failureMessage ? (
        <Banner variant="error" message={failureMessage} />
      ) : null}
      <Button
        label={type ? 'Save' : 'Create type'}
        busy={isRunning}
        onPress={() => runTask(handleSubmit(saveType))}
      />
    </>
  );
};

type CustomTypeSheetProps = Omit<SheetProps, 'title'> & CustomTypeFormProps;

export const CustomTypeSheet = ({
  visible,
  onClosed,
  ...formProps
}: CustomTypeSheetProps): ReactNode => (
  <BottomSheet
    visible={visible}
    title={formProps.type ? 'Edit custom type' : 'New custom type'}
    headerAction={{ label: 'Cancel', onPress: formProps.onClose }}
    onClose={formProps.onClose}
    onClosed={onClosed}
  >
    <CustomTypeForm {...formProps} />
  </BottomSheet>
);
