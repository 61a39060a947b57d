import type { SectionName } from "@sayline/core/design";
import type { ReactElement } from "react";

import { usePalette } from "@/hooks/usePalette";

import { Icon } from "./Icon";
import { Row, type RowProps } from "./Row";

type Props = Omit<RowProps, "accessory" | "value"> & { isSelected: boolean; section?: SectionName };

/** One choice of a single-choice list. */
export function OptionRow({ isSelected, section = "live", ...props }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      accessory={
        <Icon
          name={isSelected ? "check-circle" : "circle"}
          isOutline={!isSelected}
          color={isSelected ? palette[section].accent : palette.outline}
          size={22}
        />
      }
      {...props}
    />
  );
}
