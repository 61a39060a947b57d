import { useCaptionStyle, useDisplaySettings } from "@sayline/core/preferences";

import { CardRow, Section } from "../ui/Section";
import { Switch } from "../ui/Switch";
import { getCaptionCss } from "./captionCss";
import { CaptionStyleControls } from "./CaptionStyleControls";
import styles from "./SettingsPage.module.css";

export function CaptionStyleSection() {
  const captionStyle = useCaptionStyle();
  const [display, updateDisplay] = useDisplaySettings();

  return (
    <Section title="Caption style">
      <figure className={styles.preview} style={getCaptionCss(captionStyle)} aria-label="Preview">
        <p>
          This is how captions look{" "}
          <span style={{ color: captionStyle.colors.partialText }}>as they arrive</span>
        </p>
      </figure>
      <CardRow>
        <CaptionStyleControls />
      </CardRow>
      <CardRow>
        <Switch
          label="Keep screen awake"
          description="While live captions are running"
          checked={display.keepAwake}
          onChange={(keepAwake) => updateDisplay({ keepAwake })}
        />
      </CardRow>
    </Section>
  );
}
