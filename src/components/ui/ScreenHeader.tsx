import { useNavigation } from "@react-navigation/native";
import { MIN_TOUCH_TARGET, spacing } from "@sayline/core/design";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

type Props = { title?: string; color?: string; accessory?: ReactNode };

/** The top bar of a pushed screen: Back, a centred title, and optional actions. */
export function ScreenHeader({ title, color, accessory }: Props): ReactElement {
  const navigation = useNavigation();
  const [accessoryWidth, setAccessoryWidth] = useState(MIN_TOUCH_TARGET);
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label="Back" color={color} onPress={navigation.goBack} />
      <View style={[styles.spacer, { width: accessoryWidth - MIN_TOUCH_TARGET }]} />
      {title && (
        <AppText
          variant="rowTitle"
          role="heading"
          color={color}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View
        style={styles.accessory}
        onLayout={(event) => setAccessoryWidth(event.nativeEvent.layout.width)}
      >
        {accessory}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 52,
    paddingHorizontal: spacing.xs,
  },
  // Centres the title against a wide accessory, and shrinks first when the title is long.
  spacer: { flexShrink: 1000 },
  title: { flexGrow: 1, flexShrink: 1, textAlign: "center" },
  accessory: { flexDirection: "row", minWidth: MIN_TOUCH_TARGET },
});
