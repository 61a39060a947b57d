import { useLiveActions, useLiveState } from "@sayline/core/live";
import { type ComponentProps, type RefObject, useState, useSyncExternalStore } from "react";
import type { IconType } from "react-icons";
import {
  FaCompress,
  FaExpand,
  FaFont,
  FaPause,
  FaPlay,
  FaStop,
  FaWindowRestore,
} from "react-icons/fa";
import { useStore } from "zustand";

import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { useWebDevices } from "../webDevices";
import styles from "./Toolbar.module.css";

const NO_FLOATING_WINDOW =
  "This browser can't float captions over other windows. Chrome and Edge on a computer can.";
const NO_FULL_SCREEN = "This browser can't show captions in full screen.";

function subscribeToFullScreen(listener: () => void) {
  document.addEventListener("fullscreenchange", listener);
  return () => document.removeEventListener("fullscreenchange", listener);
}

function Tool({ icon: Icon, children, ...props }: { icon: IconType } & ComponentProps<"button">) {
  return (
    <button type="button" className={styles.tool} {...props}>
      <Icon aria-hidden />
      {children}
    </button>
  );
}

interface ToolbarProps {
  fullScreenRef: RefObject<HTMLElement | null>;
  isTextPanelOpen: boolean;
  onToggleTextPanel: () => void;
}

export function Toolbar({ fullScreenRef, isTextPanelOpen, onToggleTextPanel }: ToolbarProps) {
  const { stop, setPaused } = useLiveActions();
  const isPaused = useLiveState((state) => state.isPaused);
  const { floatingWindow } = useWebDevices();
  const isFloating = useStore(floatingWindow.store, (state) => state.openWindow !== null);
  const isFullScreen = useSyncExternalStore(
    subscribeToFullScreen,
    () => !!document.fullscreenElement,
  );
  const [limitation, setLimitation] = useState<string | null>(null);

  async function toggleFloatingWindow() {
    if (isFloating) floatingWindow.close();
    else if (!(await floatingWindow.open())) setLimitation(NO_FLOATING_WINDOW);
  }

  async function toggleFullScreen() {
    if (isFullScreen) await document.exitFullscreen();
    else if (document.fullscreenEnabled) await fullScreenRef.current?.requestFullscreen();
    else setLimitation(NO_FULL_SCREEN);
  }

  return (
    <>
      {limitation && (
        <Banner
          tone="info"
          message={limitation}
          className={styles.limitation}
          action={
            <Button variant="secondary" size="small" onClick={() => setLimitation(null)}>
              Dismiss
            </Button>
          }
        />
      )}
      <div role="group" aria-label="Caption controls" className={styles.toolbar}>
        <Tool icon={isPaused ? FaPlay : FaPause} onClick={() => setPaused(!isPaused)}>
          {isPaused ? "Resume" : "Pause"}
        </Tool>
        <Tool icon={FaFont} aria-expanded={isTextPanelOpen} onClick={onToggleTextPanel}>
          Text
        </Tool>
        <button type="button" className={styles.stop} onClick={stop}>
          <FaStop aria-hidden size={14} /> Stop
        </button>
        <Tool icon={FaWindowRestore} aria-pressed={isFloating} onClick={toggleFloatingWindow}>
          Float
        </Tool>
        <Tool
          icon={isFullScreen ? FaCompress : FaExpand}
          aria-pressed={isFullScreen}
          onClick={toggleFullScreen}
        >
          Full screen
        </Tool>
      </div>
    </>
  );
}
