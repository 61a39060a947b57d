import {
  BACKGROUND_COLOR_OPTIONS,
  CAPTION_FONTS,
  FONT_SIZE_RANGE,
  LINE_SPACING_RANGE,
  TEXT_COLOR_OPTIONS,
  useDisplaySettings,
} from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "@/components/ui/Divider";
import { OptionRow } from "@/components/ui/OptionRow";
import { SliderRow } from "@/components/ui/SliderRow";

import { ColorPicker } from "./ColorPicker";
import { DisclosureRow } from "./DisclosureRow";
import { ThemePicker } from "./ThemePicker";

export function CaptionStyleControls(): ReactElement {
  const [display, changeDisplay] = useDisplaySettings();
  const selectedFont = CAPTION_FONTS.find(({ id }) => id === display.fontFamily);
  return (
    <View>
      <ThemePicker />
      <Divider />
      <SliderRow
        title="Size"
        value={display.fontSizePt}
        valueLabel={`${display.fontSizePt} pt`}
        range={FONT_SIZE_RANGE}
        onChange={(fontSizePt) => changeDisplay({ fontSizePt })}
      />
      <Divider />
      <DisclosureRow title="Font" value={selectedFont?.label ?? ""}>
        {CAPTION_FONTS.map(({ id, label, description }) => (
          <OptionRow
            key={id}
            title={label}
            description={description}
            titleStyle={[styles.fontName, { fontFamily: id }]}
            isSelected={id === display.fontFamily}
            onPress={() => changeDisplay({ fontFamily: id })}
          />
        ))}
      </DisclosureRow>
      <Divider />
      <ColorPicker
        title="Text colour"
        options={TEXT_COLOR_OPTIONS}
        value={display.textColor}
        onChange={(textColor) => changeDisplay({ textColor })}
      />
      <Divider />
      <ColorPicker
        title="Background colour"
        options={BACKGROUND_COLOR_OPTIONS}
        value={display.backgroundColor}
        onChange={(backgroundColor) =>
          changeDisplay({ backgroundColor, backgroundTheme: "custom" })
        }
      />
      <Divider />
      <SliderRow
        title="Line spacing"
        value={display.lineSpacing}
        valueLabel={display.lineSpacing.toFixed(1)}
        range={LINE_SPACING_RANGE}
        onChange={(lineSpacing) => changeDisplay({ lineSpacing })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fontName: { fontSize: 20, fontWeight: "normal" },
});
