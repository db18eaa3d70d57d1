import { useEffect } from 'react';

import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

/**
 * After a failed save, validates the whole form whenever the field `name` changes.
 * The form alone updates only that field's error, not the errors of fields compared with it.
 */
export const useDependentValidation = <Input extends FieldValues, Output>(
  { control, subscribe, trigger }: UseFormReturn<Input, unknown, Output>,
  name: FieldPath<Input>,
): void => {
  const { isSubmitted } = useFormState({ control });

  useEffect(
    () =>
      subscribe({
        name,
        formState: { values: true },
        callback: ({ type }) => {
          if (isSubmitted && type === 'change') {
            void trigger();
          }
        },
      }),
    [isSubmitted, name, subscribe, trigger],
  );
};
