import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';

import { Keyboard } from 'react-native';

import {
  FeedbackContext,
  type ConfirmOptions,
  type Feedback,
  type ToastOptions,
} from '@/store/FeedbackContext';

import { ConfirmSheet } from './ConfirmSheet';
import { Toast } from './Toast';

type ToastRequest = { id: number; options: ToastOptions };

type ConfirmRequest = {
  id: number;
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
};

type FeedbackProviderProps = { children: ReactNode };

export const FeedbackProvider = ({
  children,
}: FeedbackProviderProps): ReactNode => {
  const [toast, setToast] = useState<ToastRequest | null>(null);
  const [confirmation, setConfirmation] = useState<ConfirmRequest | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const nextIdRef = useRef(0);
  const isConfirmingRef = useRef(false);

  const feedback = useMemo<Feedback>(
    () => ({
      showToast: options => setToast({ id: nextIdRef.current++, options }),
      confirm: options => {
        // A double press must not stack a second sheet on the first.
        if (isConfirmingRef.current) {
          return Promise.resolve(false);
        }
        isConfirmingRef.current = true;
        Keyboard.dismiss();
        return new Promise(resolve =>
          setConfirmation({ id: nextIdRef.current++, options, resolve }),
        );
      },
      setFooterHeight,
    }),
    [],
  );

  const hideToast = useCallback(() => setToast(null), []);

  const runUndo = async () => {
    hideToast();
    try {
      await toast?.options.onUndo?.();
    } catch {
      feedback.showToast({ message: 'Couldn’t undo that.', variant: 'error' });
    }
  };

  const resolveConfirmation = (isConfirmed: boolean) => {
    isConfirmingRef.current = false;
    setConfirmation(null);
    confirmation?.resolve(isConfirmed);
  };

  return (
    <FeedbackContext value={feedback}>
      {children}
      {toast && (
        <Toast
          key={toast.id}
          {...toast.options}
          onUndo={toast.options.onUndo && runUndo}
          footerHeight={footerHeight}
          onTimeout={hideToast}
        />
      )}
      {confirmation && (
        <ConfirmSheet
          key={confirmation.id}
          {...confirmation.options}
          onClosed={resolveConfirmation}
        />
      )}
    </FeedbackContext>
  );
};
