import {
  createContext,
  useCallback,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';

import {
  AccessibilityInfo,
  Keyboard,
  type TextInput,
  type View,
} from 'react-native';

import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

type RegisteredField = {
  frameRef: RefObject<View | null>;
  inputRef?: RefObject<TextInput | null>;
  error?: string;
};

type MeasuredField = RegisteredField & { x: number; y: number };

type FieldRegistry = {
  /** Returns a function that unregisters `field`. */
  registerField: (field: RegisteredField) => () => void;
  /** Save waits for `task`, and stops if it resolves to false. `task` must not reject. */
  registerTask: (task: Promise<boolean>) => void;
  focusNextInput: (inputRef: RefObject<TextInput | null>) => Promise<void>;
};

export const FieldRegistryContext = createContext<FieldRegistry | null>(null);

const measureField = (field: RegisteredField, content: View | null) =>
  new Promise<MeasuredField | null>(resolve => {
    const frame = field.frameRef.current;
    if (!frame || !content) {
      resolve(null);
      return;
    }
    frame.measureLayout(
      content,
      (x, y) => resolve({ ...field, x, y }),
      () => resolve(null),
    );
  });

// Fields mount conditionally, so registration order is not display order.
const sortByPosition = async (
  fields: Set<RegisteredField>,
  content: View | null,
): Promise<MeasuredField[]> => {
  const measuredFields = await Promise.all(
    [...fields].map(field => measureField(field, content)),
  );
  return measuredFields
    .filter(field => field !== null)
    .sort((first, second) => first.y - second.y || first.x - second.x);
};

type FieldRegistryOwner = {
  registry: FieldRegistry;
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
  revealFirstError: () => Promise<void>;
  /** Resolves to false if a pending task fails. */
  waitForTasks: () => Promise<boolean>;
};

/** Tracks the fields inside `contentRef`, which is the content of `scrollRef`. */
export const useFieldRegistry = (): FieldRegistryOwner => {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [fields] = useState(() => new Set<RegisteredField>());
  const [pendingTasks] = useState(() => new Set<Promise<boolean>>());

  const registry = useMemo<FieldRegistry>(
    () => ({
      registerField: field => {
        fields.add(field);
        return () => fields.delete(field);
      },
      registerTask: task => {
        pendingTasks.add(task);
        void task.then(() => pendingTasks.delete(task));
      },
      focusNextInput: async inputRef => {
        const sortedFields = await sortByPosition(fields, contentRef.current);
        const inputRefs = sortedFields.flatMap(field => field.inputRef ?? []);
        const nextInput = inputRefs[inputRefs.indexOf(inputRef) + 1]?.current;
        if (nextInput) {
          nextInput.focus();
        } else {
          Keyboard.dismiss();
        }
      },
    }),
    [fields, pendingTasks],
  );

  const revealFirstError = useCallback(async () => {
    const sortedFields = await sortByPosition(fields, contentRef.current);
    const invalidField = sortedFields.find(field => field.error);
    if (invalidField?.error) {
      scrollRef.current?.scrollTo({ y: invalidField.y });
      AccessibilityInfo.announceForAccessibility(invalidField.error);
    }
  }, [fields]);

  const waitForTasks = async () => {
    const outcomes = await Promise.all([...pendingTasks]);
    return outcomes.every(Boolean);
  };

  return { registry, scrollRef, contentRef, revealFirstError, waitForTasks };
};
