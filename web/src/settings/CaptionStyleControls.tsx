import {
  applyCaptionTheme,
  BACKGROUND_COLOR_OPTIONS,
  CAPTION_FONTS,
  CAPTION_THEMES,
  FONT_SIZE_RANGE,
  getContrastWarning,
  getThemeSwatch,
  LINE_SPACING_RANGE,
  TEXT_COLOR_OPTIONS,
  useDisplaySettings,
} from "@sayline/core/preferences";

import { Banner } from "../ui/Banner";
import { Slider } from "../ui/Slider";
import { CAPTION_FONT_FAMILIES } from "./captionCss";
import styles from "./CaptionStyleControls.module.css";
import { ChoiceGroup } from "./ChoiceGroup";
import { ColorChoice } from "./ColorChoice";

export function CaptionStyleControls() {
  const [display, updateDisplay] = useDisplaySettings();
  const contrastWarning = getContrastWarning(display);

  function selectTheme(themeId: string) {
    const theme = CAPTION_THEMES.find(({ id }) => id === themeId);
    if (theme) updateDisplay(applyCaptionTheme(display, theme));
  }

  return (
    <div className={styles.controls}>
      <ChoiceGroup
        legend="Theme"
        value={display.backgroundTheme}
        onChange={selectTheme}
        choices={CAPTION_THEMES.map((theme) => {
          const { textColor, backgroundColor } = getThemeSwatch(display, theme);
          const sample = <b style={{ color: textColor, backgroundColor }}>Aa</b>;
          return { value: theme.id, label: theme.label, sample };
        })}
      />
      {display.backgroundTheme === "custom" && (
        <ColorChoice
          legend="Background"
          options={BACKGROUND_COLOR_OPTIONS}
          value={display.backgroundColor}
          onChange={(backgroundColor) => updateDisplay({ backgroundColor })}
        />
      )}
      <ColorChoice
        legend="Text colour"
        options={TEXT_COLOR_OPTIONS}
        value={display.textColor}
        onChange={(textColor) => updateDisplay({ textColor })}
      />
      {contrastWarning && <Banner tone="warning" message={contrastWarning} />}
      <ChoiceGroup
        legend="Font"
        value={display.fontFamily}
        onChange={(fontFamily) => updateDisplay({ fontFamily })}
        choices={CAPTION_FONTS.map(({ id, label }) => ({
          value: id,
          label,
          sample: (
            <span style={{ fontFamily: CAPTION_FONT_FAMILIES[id], fontWeight: 500 }}>Ag</span>
          ),
        }))}
      />
      <Slider
        label="Size"
        {...FONT_SIZE_RANGE}
        value={display.fontSizePt}
        valueText={`${display.fontSizePt} pt`}
        onChange={(fontSizePt) => updateDisplay({ fontSizePt })}
      />
      <Slider
        label="Line spacing"
        {...LINE_SPACING_RANGE}
        value={display.lineSpacing}
        valueText={display.lineSpacing.toFixed(1)}
        onChange={(lineSpacing) => updateDisplay({ lineSpacing })}
      />
    </div>
  );
}
