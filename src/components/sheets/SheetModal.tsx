import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { Keyboard, Modal } from 'react-native';

export const SHEET_EXIT_DURATION_MS = 180;

type UnmountListenerProps = { onUnmount: () => void };

const UnmountListener = ({ onUnmount }: UnmountListenerProps): ReactNode => {
  const notifyUnmount = useEffectEvent(onUnmount);
  useEffect(() => () => notifyUnmount(), []);
  return null;
};

type SheetModalProps = {
  visible: boolean;
  label: string;
  onClose: () => void;
  onClosed?: () => void;
  children: ReactNode;
};

/** A Modal that stays presented during the exit animation of its children. */
export const SheetModal = ({
  visible,
  label,
  onClose,
  onClosed,
  children,
}: SheetModalProps): ReactNode => {
  const [isPresented, setIsPresented] = useState(visible);
  if (visible && !isPresented) {
    setIsPresented(true);
  }
  const isExiting = isPresented && !visible;

  useEffect(() => {
    if (!isExiting) {
      return undefined;
    }
    Keyboard.dismiss();
    const timer = setTimeout(
      () => setIsPresented(false),
      SHEET_EXIT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isExiting]);

  const notifyClosed = () => {
    if (!visible) {
      onClosed?.();
    }
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isPresented}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
      {/* Modal unmounts its children after the native dismissal; its onDismiss is iOS-only. */}
      <UnmountListener onUnmount={notifyClosed} />
    </Modal>
  );
};
