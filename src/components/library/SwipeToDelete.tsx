import { spacing } from "@sayline/core/design";
import { type ReactElement, type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { usePalette } from "@/hooks/usePalette";

type Props = { isEnabled: boolean; onDelete: () => void; children: ReactNode };

/** Calls `onDelete` on a swipe to the left, then closes: a recycled row keeps no open state. */
export function SwipeToDelete({ isEnabled, onDelete, children }: Props): ReactElement {
  const { danger, onDanger, surface } = usePalette();
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      enabled={isEnabled}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: surface }}
      onSwipeableOpen={() => {
        swipeable.current?.close();
        onDelete();
      }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: danger }]}>
          <Icon name="trash-alt" color={onDanger} />
          <AppText variant="label" color={onDanger} maxFontSizeMultiplier={1.4}>
            Delete
          </AppText>
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: 104, alignItems: "center", justifyContent: "center", gap: spacing.xs },
});
