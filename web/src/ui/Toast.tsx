import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { FaCheckCircle, FaExclamationTriangle, FaTimes } from "react-icons/fa";

import { IconButton } from "./IconButton";
import styles from "./Toast.module.css";

const TOAST_DURATION_MS = 8000;

interface ToastOptions {
  message: string;
  /** An error stays until it is dismissed. */
  isError?: boolean;
  action?: { label: string; onSelect: () => void };
}

interface Toast extends ToastOptions {
  id: number;
}

const ToastContext = createContext<((options: ToastOptions) => void) | null>(null);

/** Returns a stable `showToast` function. */
export function useToast() {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider ancestor");
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toasts, setToasts] = useState<Toast[]>([]);
  const nextId = useRef(0);

  const showToast = useCallback((options: ToastOptions) => {
    const toast = { ...options, id: nextId.current++ };
    setToasts((current) => [...current.filter(({ message }) => message !== toast.message), toast]);
  }, []);
  const dismissToast = useCallback((id: number) => {
    setToasts((current) => current.filter((toast) => toast.id !== id));
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      <section className={styles.region} aria-label="Notifications" aria-live="polite">
        {toasts.map((toast) => (
          <ToastView key={toast.id} toast={toast} onDismiss={dismissToast} />
        ))}
      </section>
    </ToastContext>
  );
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: (id: number) => void }) {
  const { id, message, isError, action } = toast;
  const [isPaused, setIsPaused] = useState(false);

  useEffect(() => {
    if (isPaused || isError) return;
    const timer = setTimeout(() => onDismiss(id), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isError, isPaused, onDismiss]);

  return (
    <div
      className={styles.toast}
      onPointerEnter={() => setIsPaused(true)}
      onPointerLeave={() => setIsPaused(false)}
      onFocus={() => setIsPaused(true)}
      onBlur={() => setIsPaused(false)}
    >
      {isError ? <FaExclamationTriangle aria-hidden /> : <FaCheckCircle aria-hidden />}
      <p>{message}</p>
      {action && (
        <button
          type="button"
          className={styles.action}
          onClick={() => {
            onDismiss(id);
            action.onSelect();
          }}
        >
          {action.label}
        </button>
      )}
      <IconButton icon={FaTimes} label="Dismiss" onClick={() => onDismiss(id)} />
    </div>
  );
}
