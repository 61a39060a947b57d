import { radii, spacing } from "@sayline/core/design";
import { useCaptionStyle } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";

import { usePalette } from "@/hooks/usePalette";

const PREVIEW_HEIGHT = 132;

/** Has a fixed height, so that the controls below it do not move while the size changes. */
export function CaptionPreview(): ReactElement {
  const { font, fontSize, lineHeight, colors } = useCaptionStyle();
  const { divider } = usePalette();
  const height = Math.min(PREVIEW_HEIGHT, useWindowDimensions().height / 4);
  return (
    <View
      testID="caption-preview"
      style={[styles.preview, { height, backgroundColor: colors.background, borderColor: divider }]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={Math.max(1, Math.floor(height / lineHeight))}
        style={{ fontFamily: font, fontSize, lineHeight, color: colors.text }}
      >
        Captions look like this <Text style={{ color: colors.partialText }}>as they arrive</Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    paddingHorizontal: spacing.screen,
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: "hidden",
  },
});
