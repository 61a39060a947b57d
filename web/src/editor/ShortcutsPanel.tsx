import { Panel } from "./Panel";
import styles from "./Panel.module.css";
import { getKeyLabels, SHORTCUT_NAMES, SHORTCUTS, type ShortcutName } from "./shortcuts";

const PLAYER_SHORTCUTS: ShortcutName[] = ["togglePlay", "skipBack", "skipForward"];

export function ShortcutsPanel({ hasMedia }: { hasMedia: boolean }) {
  const names = SHORTCUT_NAMES.filter((name) => hasMedia || !PLAYER_SHORTCUTS.includes(name));
  return (
    <Panel title="Keyboard shortcuts">
      <dl className={styles.shortcuts}>
        {names.map((name) => (
          <div key={name}>
            <dt>{SHORTCUTS[name].label}</dt>
            <dd>
              {getKeyLabels(name).map((keyLabel) => (
                <kbd key={keyLabel}>{keyLabel}</kbd>
              ))}
            </dd>
          </div>
        ))}
      </dl>
    </Panel>
  );
}
