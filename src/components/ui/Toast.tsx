import { radii, spacing } from "@sayline/core/design";
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10_000;

export type ToastContent = {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

const ToastContext = createContext<((toast: ToastContent) => void) | null>(null);

/** Shows one toast at a time, below the status bar; a new one replaces the current one. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

/** Returns the stable function that shows a toast. */
export function useToast(): (toast: ToastContent) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider ancestor.");
  return showToast;
}

function Toast(props: ToastContent & { onDismiss: () => void }): ReactElement {
  const { message, icon = "check-circle", action, onDismiss } = props;
  const { text: background, surface: foreground, shadow } = usePalette();
  const insets = useSafeAreaInsets();
  // The offset leaves each screen's header, with its Back button and live status, in view.
  return (
    <View style={[styles.container, { top: insets.top + 56 }]}>
      <Animated.View
        entering={FadeInUp}
        style={[styles.toast, { backgroundColor: background, boxShadow: `0 4px 16px ${shadow}` }]}
      >
        <Icon name={icon} color={foreground} />
        <AppText variant="label" color={foreground} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button
            label={action.label}
            colors={{ foreground }}
            style={styles.action}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
        <IconButton icon="times" label="Dismiss" size={16} color={foreground} onPress={onDismiss} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    width: "100%",
    maxWidth: 480,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
  },
  message: { flex: 1, padding: spacing.md, fontSize: 15 },
  action: { paddingHorizontal: spacing.xs },
});
