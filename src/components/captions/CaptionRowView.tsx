import { spacing } from "@sayline/core/design";
import type { CaptionRow } from "@sayline/core/live";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CaptionText } from "./CaptionText";
import { MarkerRow } from "./MarkerRow";
import { type SpeechRowActions, SpeechRow } from "./SpeechRow";
import { TypedRow } from "./TypedRow";

type Props = { row: CaptionRow; actions?: SpeechRowActions };

function renderRow({ row, actions }: Props): ReactElement {
  switch (row.kind) {
    case "speech":
      return <SpeechRow row={row} actions={actions} />;
    case "typed":
      return <TypedRow row={row} />;
    case "provisional":
      return (
        <CaptionText testID="partial-caption" isPartial spans={row.spans} style={styles.partial} />
      );
    case "gap":
    case "unclear":
      return <MarkerRow row={row} />;
  }
}

export const CaptionRowView = memo(function CaptionRowView(props: Props): ReactElement {
  return <View style={styles.row}>{renderRow(props)}</View>;
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xl },
  partial: { paddingTop: spacing.lg },
});
