import { useLiveState } from "@sayline/core/live";
import { useCaptionStyle } from "@sayline/core/preferences";
import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";

import { StatusRow } from "./StatusRow";

type Props = { title: string; isDenied: boolean; onOpenStyle: () => void };

/** The screen's title before a session, and the session's status during one. */
export function SessionHeader({ title, isDenied, onOpenStyle }: Props): ReactElement {
  const color = useCaptionStyle().colors.palette.text;
  const isIdle = useLiveState((state) => state.phase === "idle");
  if (!isIdle) return <StatusRow />;
  if (isDenied) return <ScreenHeader title={title} />;
  return (
    <ScreenHeader
      title={title}
      color={color}
      accessory={<IconButton icon="font" label="Text" color={color} onPress={onOpenStyle} />}
    />
  );
}
