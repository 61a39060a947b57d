import { spacing } from "@sayline/core/design";
import {
  applyCaptionTheme,
  CAPTION_THEMES,
  getThemeSwatch,
  useDisplaySettings,
} from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { usePalette } from "@/hooks/usePalette";

export function ThemePicker(): ReactElement {
  const palette = usePalette();
  const [display, changeDisplay] = useDisplaySettings();
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Caption theme" style={styles.options}>
        {CAPTION_THEMES.map((theme) => {
          const isSelected = theme.id === display.backgroundTheme;
          const { textColor, backgroundColor } = getThemeSwatch(display, theme);
          return (
            <Touchable
              key={theme.id}
              role="radio"
              aria-label={theme.label}
              aria-checked={isSelected}
              style={styles.option}
              onPress={() => changeDisplay(applyCaptionTheme(display, theme))}
            >
              <View
                style={[
                  styles.ring,
                  { borderColor: isSelected ? palette.live.accent : palette.surface },
                ]}
              >
                <View style={[styles.swatch, { backgroundColor, borderColor: palette.divider }]}>
                  <AppText variant="cardTitle" color={textColor} maxFontSizeMultiplier={1}>
                    Aa
                  </AppText>
                </View>
              </View>
              <AppText variant="label" color={isSelected ? palette.live.accent : undefined}>
                {theme.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Yoga wraps by a percentage of the parent's width, so padding on `options` would wrap the last one.
  picker: { padding: 14 },
  options: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
  // Four times 25% can exceed the row by a rounding error.
  option: { flexGrow: 1, minWidth: "24.9%", alignItems: "center", gap: spacing.xs },
  ring: { alignSelf: "stretch", padding: 2, borderWidth: 3, borderRadius: 15 },
  swatch: {
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: 10,
  },
});
