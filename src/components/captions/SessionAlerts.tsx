import { radii, spacing } from "@sayline/core/design";
import { useLiveActions, useLiveState } from "@sayline/core/live";
import { useCaptionStyle } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";

import { CHROME_MAX_FONT_SCALE } from "./layout";

type AlertProps = {
  icon: IconName;
  title: string;
  detail?: string;
  color: string;
  backgroundColor: string;
  onDismiss?: () => void;
};

/** Unlike `Banner` it does not announce itself: the session announces its notices in order. */
function Alert({
  icon,
  title,
  detail,
  color,
  backgroundColor,
  onDismiss,
}: AlertProps): ReactElement {
  const textProps = { color, maxFontSizeMultiplier: CHROME_MAX_FONT_SCALE };
  return (
    <View testID="session-alert" style={[styles.alert, { backgroundColor }]}>
      <Icon name={icon} color={color} size={20} />
      <View accessible style={styles.text}>
        <AppText variant="rowTitle" {...textProps}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="detail" {...textProps}>
            {detail}
          </AppText>
        )}
      </View>
      {onDismiss && (
        <IconButton icon="times" label="Dismiss" size={16} color={color} onPress={onDismiss} />
      )}
    </View>
  );
}

/** The session's most important notice, and the latest attention alert. */
export function SessionAlerts({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const { palette } = useCaptionStyle().colors;
  const notice = useLiveState((state) => state.notice);
  const attentionAlert = useLiveState((state) => state.attentionAlert);
  const { dismissNotice } = useLiveActions();

  return (
    <>
      {notice && (
        <Alert
          icon={notice.tone === "danger" ? "exclamation-triangle" : "exclamation-circle"}
          title={notice.title}
          detail={isCompact ? undefined : notice.detail}
          color={palette[`${notice.tone}Soft`]}
          backgroundColor={palette[notice.tone]}
          onDismiss={notice.isDismissible ? dismissNotice : undefined}
        />
      )}
      {attentionAlert && (
        <Alert
          icon="bell"
          title={attentionAlert.label}
          color={palette.onHighlight}
          backgroundColor={palette.highlight}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  alert: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: 2, paddingHorizontal: spacing.md, paddingVertical: 10 },
});
