import { createContext, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from '@platform/useRequiredContext';

import { Toast, type ToastContent } from './Toast';

const TOAST_DURATION_MS = 6000;

const ShowToastContext = createContext<((toast: ToastContent) => void) | null>(null);

export function useShowToast(): (toast: ToastContent) => void {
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
