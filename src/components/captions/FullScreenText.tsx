import { spacing } from "@sayline/core/design";
import { useLiveState } from "@sayline/core/live";
import { useCaptionStyle } from "@sayline/core/preferences";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Screen } from "@/components/ui/Screen";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { BarButton } from "./BarButton";
import { FittedText } from "./FittedText";
import { LatestCaptions } from "./LatestCaptions";
import { useIsLandscape } from "./layout";
import { RotatingView } from "./RotatingView";
import { SessionAlerts } from "./SessionAlerts";

type Props = {
  text: string;
  /** A line above the text, for the other person. */
  heading?: string;
  /** A line for the user, which stays upright. */
  explanation?: string | null;
  isInitiallyRotated?: boolean;
  onClose: () => void;
  /** More `BarButton`s. */
  children?: ReactNode;
};

/** Shows text to the other person. Their answer is still captioned below it. */
export function FullScreenText(props: Props): ReactElement {
  const { text, heading, explanation, isInitiallyRotated = false, onClose, children } = props;
  const { colors, lineHeight } = useCaptionStyle();
  const isRunning = useLiveState((state) => state.phase === "running");
  const [isRotated, setIsRotated] = useState(isInitiallyRotated);
  const captionLineCount = useIsLandscape() ? 1 : 2;
  const borderStyle = { borderColor: colors.divider };

  useAnnouncement([explanation, heading, text].filter(Boolean).join(" "));
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View testID="full-screen-text" onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Screen backgroundColor={colors.background}>
        <RotatingView isRotated={isRotated} style={styles.stage}>
          {heading && (
            <AppText
              variant="heroTitle"
              role="heading"
              color={colors.palette.live.accent}
              style={styles.line}
            >
              {heading}
            </AppText>
          )}
          <FittedText text={text} style={styles.text} />
        </RotatingView>
        {explanation && (
          <AppText variant="label" color={colors.palette.warning} style={styles.line}>
            {explanation}
          </AppText>
        )}
        <SessionAlerts isCompact />
        {isRunning && (
          <View style={[styles.captions, borderStyle]}>
            <AppText variant="sectionHeader" color={colors.partialText} style={styles.line}>
              Latest captions
            </AppText>
            <LatestCaptions style={{ height: lineHeight * captionLineCount }} />
          </View>
        )}
        <View style={[styles.bar, borderStyle]}>
          <BarButton icon="sync-alt" label="Flip" onPress={() => setIsRotated(!isRotated)} />
          {children}
          <BarButton icon="times" label="Close" onPress={onClose} />
        </View>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, paddingVertical: spacing.sm },
  text: { flex: 1 },
  line: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  captions: { borderTopWidth: 1, paddingBottom: spacing.sm },
  bar: {
    flexDirection: "row",
    justifyContent: "space-around",
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
  },
});
