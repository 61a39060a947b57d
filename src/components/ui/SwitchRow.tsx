import type { ReactElement } from "react";
import { Switch } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { Row, type RowProps } from "./Row";

type Props = Pick<RowProps, "title" | "description" | "style"> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ isOn, onChange, disabled, ...props }: Props): ReactElement {
  const { live, outline } = usePalette();
  return (
    <Row
      accessory={
        <Switch
          aria-label={props.title}
          value={isOn}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ true: live.strong, false: outline }}
          ios_backgroundColor={outline}
          thumbColor={live.onStrong}
        />
      }
      {...props}
    />
  );
}
