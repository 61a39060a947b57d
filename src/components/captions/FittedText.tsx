import { spacing } from "@sayline/core/design";
import { useCaptionStyle } from "@sayline/core/preferences";
import { type ReactElement, useState } from "react";
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { CaptionText } from "./CaptionText";

const LINE_SPACING = 1.2;
const MIN_FONT_SIZE = 28;
const MAX_FONT_SIZE = 96;
/** The advance of a character in the widest caption font, in ems. */
const CHARACTER_WIDTH = 0.62;
/** The share of the area that text fills once it has wrapped at word boundaries. */
const FILL_RATIO = 0.62;

type Size = { width: number; height: number };

/** Estimates the largest size at which `text` fits in `area` with no word broken. */
function getFittedFontSize(text: string, area: Size): number {
  const longestWordLength = Math.max(...text.split(/\s+/).map((word) => word.length));
  const sizeByWord = area.width / (longestWordLength * CHARACTER_WIDTH);
  const sizeByArea = Math.sqrt(
    (area.width * area.height * FILL_RATIO) / (text.length * CHARACTER_WIDTH * LINE_SPACING),
  );
  return Math.floor(Math.max(MIN_FONT_SIZE, Math.min(MAX_FONT_SIZE, sizeByWord, sizeByArea)));
}

type Props = { text: string; style: StyleProp<ViewStyle> };

/** Text for someone else to read from a distance. It scrolls if it does not fit at the least size. */
export function FittedText({ text, style }: Props): ReactElement {
  const { colors } = useCaptionStyle();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const fontSize = getFittedFontSize(text, {
    width: Math.max(0, size.width - 2 * spacing.xl),
    height: size.height,
  });

  return (
    <ScrollView
      style={style}
      contentContainerStyle={styles.content}
      indicatorStyle={colors.isDark ? "white" : "black"}
      persistentScrollbar
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <CaptionText testID="large-text" style={{ fontSize, lineHeight: fontSize * LINE_SPACING }}>
        {text}
      </CaptionText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", paddingHorizontal: spacing.xl },
});
