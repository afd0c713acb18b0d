import { createContext, useContext, useEffect, useState } from "react";
import { Toast } from "../components/Toast";

const TOAST_DURATION_MS = 3500;

const ToastContext = createContext(null);

export const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast key={toast.text} {...toast} />}
    </ToastContext>
  );
};

/** Returns showToast({ text, tone }), where tone is "success" (the default), "info" or "error". */
export const useToast = () => useContext(ToastContext);
