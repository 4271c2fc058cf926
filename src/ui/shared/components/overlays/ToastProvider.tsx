import { createContext, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from '@platform/useRequiredContext';

import { Toast, type ToastContent } from './Toast';

const TOAST_DURATION_MS = 6000;

/** Replaces the current toast. Null hides it. */
type ShowToast = (toast: ToastContent | null) => void;

const ShowToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} />}
    </ShowToastContext>
  );
}
