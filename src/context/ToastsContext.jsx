/** Shows one short message at a time above every screen. */
import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { Toast } from '../components/shared/Toast';

const TOAST_DURATION_MS = 4500;

const ToastsContext = createContext(null);

export function ToastsProvider({ children }) {
  const [toast, setToast] = useState(null);
  const displayToast = useCallback((message, tone = 'info') => setToast({ message, tone }), []);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastsContext value={displayToast}>
      {children}
      {toast && <Toast key={toast.message} message={toast.message} tone={toast.tone} />}
    </ToastsContext>
  );
}

/** Returns `displayToast(message, tone)`, where `tone` is 'info', 'success' or 'error'. */
export function useDisplayToast() {
  return useContext(ToastsContext);
}
