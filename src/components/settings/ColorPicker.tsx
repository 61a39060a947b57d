import { getReadableColor, MIN_TOUCH_TARGET, spacing } from "@sayline/core/design";
import type { ColorOption } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { usePalette } from "@/hooks/usePalette";

import { DisclosureRow } from "./DisclosureRow";

type Props = {
  title: string;
  options: ColorOption[];
  value: string;
  onChange: (color: string) => void;
};

export function ColorPicker({ title, options, value, onChange }: Props): ReactElement {
  const { outline } = usePalette();
  const selected = options.find(({ color }) => color === value.toLowerCase());
  return (
    <DisclosureRow title={title} value={selected?.label ?? value}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map((option) => (
          <Touchable
            key={option.color}
            role="radio"
            aria-label={option.label}
            aria-checked={option === selected}
            style={[styles.swatch, { backgroundColor: option.color, borderColor: outline }]}
            onPress={() => onChange(option.color)}
          >
            {option === selected && <Icon name="check" color={getReadableColor(option.color)} />}
          </Touchable>
        ))}
      </View>
    </DisclosureRow>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg,
  },
  swatch: {
    flexGrow: 1,
    flexBasis: "20%",
    height: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: 10,
  },
});
