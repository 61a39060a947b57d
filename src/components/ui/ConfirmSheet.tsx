import { spacing } from "@sayline/core/design";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { AppText } from "./AppText";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { Sheet, type SheetProps } from "./Sheet";

type Props = Pick<SheetProps, "isVisible" | "title" | "onClose"> & {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  canConfirm?: boolean;
  error?: string | null;
  children?: ReactNode;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  isDestructive = false,
  isBusy,
  canConfirm = true,
  error,
  children,
  ...sheetProps
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Sheet {...sheetProps}>
      <AppText color={palette.secondaryText}>{message}</AppText>
      {children}
      {error && <Banner tone="danger" message={error} />}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "filled"}
          isBusy={isBusy}
          disabled={!canConfirm}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="text" onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, marginTop: spacing.sm },
});
