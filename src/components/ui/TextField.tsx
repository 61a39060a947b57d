import { fontSizes, radii, spacing } from "@sayline/core/design";
import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

import { AppText } from "./AppText";

export type TextFieldProps = TextInputProps & {
  label: string;
  hint?: string;
  error?: string | null;
  /** A control inside the field's trailing edge. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hint, error, accessory, style, onFocus, onBlur, ...inputProps } = props;
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  const activeBorderColor = isFocused ? palette.live.accent : palette.outline;
  const borderColor = error ? palette.danger : activeBorderColor;
  const note = error ?? hint;

  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <View style={[styles.box, { borderColor, backgroundColor: palette.surface }]}>
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.secondaryText}
          style={[styles.input, { color: palette.text }, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {accessory}
      </View>
      {note && (
        <AppText variant="detail" color={error ? palette.danger : undefined}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1.5,
    borderRadius: radii.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontSize: fontSizes.body,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
