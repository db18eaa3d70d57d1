import { createContext, useContext } from 'react';

export type ToastOptions = {
  message: string;
  variant?: 'success' | 'error';
  /** Adds an Undo button. A rejected promise is reported in an error toast. */
  onUndo?: () => unknown;
};

export type ConfirmOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

export type Feedback = {
  showToast: (options: ToastOptions) => void;
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Keeps toasts above the focused screen's footer. 0 means that it has none. */
  setFooterHeight: (height: number) => void;
};

export const FeedbackContext = createContext<Feedback | null>(null);

export const useFeedback = (): Feedback => {
  const feedback = useContext(FeedbackContext);
  if (!feedback) {
    throw new Error('useFeedback was called outside FeedbackProvider');
  }
  return feedback;
};
