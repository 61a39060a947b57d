import { type ReactElement, type ReactNode, useState } from "react";

import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { usePalette } from "@/hooks/usePalette";

type Props = { title: string; value: string; children: ReactNode };

/** A setting whose choices unfold in place, so that the caption preview stays in view. */
export function DisclosureRow({ title, value, children }: Props): ReactElement {
  const { outline } = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Row
        title={title}
        value={value}
        aria-expanded={isExpanded}
        accessory={
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} color={outline} size={14} />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </>
  );
}
