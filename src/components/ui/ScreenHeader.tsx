import { useNavigation } from "@react-navigation/native";
import { MIN_TOUCH_TARGET, spacing } from "@sayline/core/design";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

type Props = { title?: string; color?: string; accessory?: ReactNode };

/** The top bar of a pushed screen: Back, a centred title, and optional actions. */
export function ScreenHeader({ title, color, accessory }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label="Back" color={color} onPress={navigation.goBack} />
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
      <View style={styles.accessory}>{accessory}</View>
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
  title: { flex: 1, textAlign: "center" },
  accessory: { flexDirection: "row", minWidth: MIN_TOUCH_TARGET },
});
