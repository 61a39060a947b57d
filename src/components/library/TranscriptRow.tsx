import { spacing } from "@sayline/core/design";
import { formatDate, formatTime } from "@sayline/core/format";
import { describeStatus, SOURCE_LABELS, type TranscriptListItem } from "@sayline/core/library";
import { useLocalUpload } from "@sayline/core/uploads";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { SOURCE_ICONS } from "@/data/sourceIcons";
import { usePalette } from "@/hooks/usePalette";

import { RetryButton } from "./RetryButton";
import { SearchMatchText } from "./SearchMatchText";

type Props = Omit<TouchableProps, "children"> & {
  item: TranscriptListItem;
  /** Defined while the list is in selection mode. */
  isSelected?: boolean;
};

export function TranscriptRow({ item, isSelected, ...props }: Props): ReactElement {
  const palette = usePalette();
  const { soft, accent } = palette[item.source];
  const upload = useLocalUpload(item.id);
  const status = describeStatus(item, upload && upload.bytesSent / upload.sizeBytes);
  const isSelecting = isSelected !== undefined;
  const canRetry = item.status === "failed" && item.remainingRetryCount > 0 && !isSelecting;
  const { match } = item;

  return (
    <View style={styles.row}>
      <Touchable
        style={styles.main}
        {...(isSelecting && { role: "checkbox", "aria-checked": isSelected })}
        {...props}
      >
        <View style={[styles.badge, !isSelecting && { backgroundColor: soft }]}>
          {isSelecting ? (
            <Icon
              name={isSelected ? "check-circle" : "circle"}
              isOutline={!isSelected}
              color={isSelected ? palette.live.accent : palette.outline}
              size={24}
            />
          ) : (
            <Icon name={SOURCE_ICONS[item.source]} color={accent} size={17} />
          )}
        </View>
        <View style={styles.body}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {item.title}
          </AppText>
          <AppText variant="detail">
            {SOURCE_LABELS[item.source]} · {formatDate(item.createdAt)}
            {item.status !== "ready" && " · "}
            {item.status !== "ready" && (
              <AppText variant="label" color={item.status === "failed" ? palette.danger : accent}>
                {status.label}
              </AppText>
            )}
          </AppText>
          {match && match.startMs !== null && <SearchMatchText match={match} />}
          {status.progressFraction !== null && (
            <View style={styles.progress} aria-hidden>
              <ProgressBar fraction={status.progressFraction} label={status.label} color={accent} />
            </View>
          )}
        </View>
        {item.durationMs > 0 && !canRetry && (
          <AppText variant="detail" maxFontSizeMultiplier={1.4} style={styles.duration}>
            {formatTime(item.durationMs)}
          </AppText>
        )}
      </Touchable>
      {canRetry && <RetryButton item={item} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  main: { flex: 1, flexDirection: "row", alignItems: "center", gap: 14, paddingVertical: 13 },
  badge: {
    width: 42,
    height: 42,
    borderRadius: 10,
    alignItems: "center",
    justifyContent: "center",
  },
  body: { flex: 1, gap: 2 },
  progress: { marginTop: spacing.xs },
  duration: { fontVariant: ["tabular-nums"] },
});
