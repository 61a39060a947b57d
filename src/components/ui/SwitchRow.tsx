import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { Row, type RowProps } from "./Row";

type Props = Pick<RowProps, "title" | "description" | "disabled" | "style"> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** A setting that is on or off. The whole row is the control, so it is easy to hit. */
export function SwitchRow({ isOn, onChange, ...props }: Props): ReactElement {
  const { live, outline } = usePalette();
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View
          style={[
            styles.track,
            isOn && styles.trackOn,
            { backgroundColor: isOn ? live.strong : outline },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: live.onStrong }]} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: 15 },
  trackOn: { alignItems: "flex-end" },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
