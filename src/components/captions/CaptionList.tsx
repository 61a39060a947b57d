import { MIN_TOUCH_TARGET, radii, spacing } from "@sayline/core/design";
import { type CaptionRow, LIVE_TEXT } from "@sayline/core/live";
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { type ReactElement, useCallback, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Button } from "@/components/ui/Button";

import { CaptionRowView } from "./CaptionRowView";
import { CaptionText } from "./CaptionText";
import type { SpeechRowActions } from "./SpeechRow";
import { TopFade } from "./TopFade";
import { useAutoScroll } from "./useAutoScroll";
import { useCaptionRows } from "./useCaptionRows";

// FlashList ignores scroll events while it holds a position, which would leave the newest rows
// unrendered. It therefore holds one only while the user is reading earlier captions.
const FOLLOWING_POSITION = { startRenderingFromBottom: true, disabled: true };
// iOS never holds one: when the option is enabled a second time, its scroll view compares against
// the previous, recycled anchor view and can jump out of the content.
const HELD_POSITION = { startRenderingFromBottom: true, disabled: Platform.OS === "ios" };

const getRowId = (row: CaptionRow): string => row.id;
const getRowKind = (row: CaptionRow): string => row.kind;

/** Every caption of the session, growing from the bottom. `actions` must keep its identity. */
export function CaptionList({ actions }: { actions: SpeechRowActions }): ReactElement {
  const rows = useCaptionRows();
  const listRef = useRef<FlashListRef<CaptionRow>>(null);
  const isMotionReduced = useReducedMotion();
  const { isFollowing, resumeFollowing, scrollProps } = useAutoScroll((isJump) =>
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: !isJump && !isMotionReduced }),
  );
  const renderItem = useCallback<ListRenderItem<CaptionRow>>(
    ({ item }) => <CaptionRowView row={item} actions={actions} />,
    [actions],
  );

  if (rows.length === 0) {
    return (
      <View style={styles.empty}>
        <CaptionText isPartial>{LIVE_TEXT.waiting}</CaptionText>
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="caption-list"
        data={rows}
        renderItem={renderItem}
        keyExtractor={getRowId}
        getItemType={getRowKind}
        maintainVisibleContentPosition={isFollowing ? FOLLOWING_POSITION : HELD_POSITION}
        {...scrollProps}
      />
      <TopFade />
      {!isFollowing && (
        <Button
          icon="arrow-down"
          label={LIVE_TEXT.jumpToLatest}
          onPress={resumeFollowing}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  empty: { flex: 1, justifyContent: "flex-end", overflow: "hidden", paddingHorizontal: spacing.xl },
  jumpButton: {
    position: "absolute",
    bottom: 0,
    alignSelf: "center",
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: radii.pill,
  },
});
