import { spacing } from "@sayline/core/design";
import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, type TextStyle, View } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

export type RowProps = Omit<TouchableProps, "children"> & {
  title: string;
  description?: string;
  icon?: IconName;
  /** The current setting, shown before a chevron or `accessory`. */
  value?: string;
  accessory?: ReactNode;
  isDestructive?: boolean;
  titleStyle?: StyleProp<TextStyle>;
};

/** A row of a card or a sheet. It is a button if it has `onPress`. */
export function Row({
  title,
  description,
  icon,
  value,
  accessory,
  isDestructive = false,
  titleStyle,
  style,
  ...props
}: RowProps): ReactElement {
  const palette = usePalette();
  const content = (
    <>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={isDestructive ? palette.danger : palette.secondaryText} />
        </View>
      )}
      <View style={styles.body}>
        <View style={styles.labels}>
          <AppText
            variant="rowTitle"
            color={isDestructive ? palette.danger : undefined}
            style={titleStyle}
          >
            {title}
          </AppText>
          {description && <AppText variant="detail">{description}</AppText>}
        </View>
        {!!value && <AppText variant="detail">{value}</AppText>}
      </View>
      {accessory ??
        (value !== undefined && <Icon name="chevron-right" color={palette.outline} size={14} />)}
    </>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.screen,
    paddingVertical: 10,
  },
  icon: { width: 24, alignItems: "center" },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  labels: { flexShrink: 1, gap: 2 },
});
