import { radii, spacing } from "@sayline/core/design";
import { LIVE_TEXT, type Notice, useLiveActions, useLiveState } from "@sayline/core/live";
import { useCaptionStyle } from "@sayline/core/preferences";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { useServices } from "@/services/ServicesContext";

import { CHROME_MAX_FONT_SCALE } from "./layout";

type AlertProps = {
  icon: IconName;
  title: string;
  detail?: string;
  color: string;
  backgroundColor: string;
  accessory?: ReactNode;
};

/** Unlike `Banner` it does not announce itself: the session announces its notices in order. */
function Alert({
  icon,
  title,
  detail,
  color,
  backgroundColor,
  accessory,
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
      {accessory}
    </View>
  );
}

function NoticeAlert({ notice, isCompact }: { notice: Notice; isCompact: boolean }): ReactElement {
  const { palette } = useCaptionStyle().colors;
  const { dismissNotice } = useLiveActions();
  const color = palette[`${notice.tone}Soft`];
  return (
    <Alert
      icon={notice.tone === "danger" ? "exclamation-triangle" : "exclamation-circle"}
      title={notice.title}
      detail={isCompact ? undefined : notice.detail}
      color={color}
      backgroundColor={palette[notice.tone]}
      accessory={
        notice.isDismissible && (
          <IconButton
            icon="times"
            label="Dismiss"
            size={16}
            color={color}
            onPress={dismissNotice}
          />
        )
      }
    />
  );
}

function MicrophoneDeniedAlert({ isCompact }: { isCompact: boolean }): ReactElement {
  const { danger, dangerSoft } = useCaptionStyle().colors.palette;
  const { microphonePermission } = useServices().live;
  const { title, sessionDetail, action } = LIVE_TEXT.microphoneDenied;
  return (
    <Alert
      icon="microphone-slash"
      title={title}
      detail={isCompact ? undefined : sessionDetail}
      color={dangerSoft}
      backgroundColor={danger}
      accessory={
        <IconButton
          icon="cog"
          label={action}
          color={dangerSoft}
          onPress={() => microphonePermission.openSettings()}
        />
      }
    />
  );
}

type Props = {
  isCompact?: boolean;
  /** The session cannot tell a denied microphone from one that is in use. */
  isMicrophoneDenied?: boolean;
};

/** The session's most important notice, and the latest attention alert. */
export function SessionAlerts({
  isCompact = false,
  isMicrophoneDenied = false,
}: Props): ReactElement {
  const { palette } = useCaptionStyle().colors;
  const notice = useLiveState((state) => state.notice);
  const attentionAlert = useLiveState((state) => state.attentionAlert);

  return (
    <>
      {isMicrophoneDenied && notice?.kind === "noMicrophoneSignal" ? (
        <MicrophoneDeniedAlert isCompact={isCompact} />
      ) : (
        notice && <NoticeAlert notice={notice} isCompact={isCompact} />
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
