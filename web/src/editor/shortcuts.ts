const IS_APPLE = /Mac|iPad|iPhone/.test(navigator.userAgent);

type Modifier = "Alt" | "Control" | "Meta" | "Shift";

const MODIFIERS: Modifier[] = ["Alt", "Control", "Meta", "Shift"];
const COMMAND: Modifier = IS_APPLE ? "Meta" : "Control";
// Option with a letter types a character on Apple keyboards.
const ACTION: Modifier = IS_APPLE ? "Control" : "Alt";

const KEY_LABELS: Record<string, string> = {
  ArrowDown: "↓",
  ArrowUp: "↑",
  ...(IS_APPLE ? { Alt: "⌥", Control: "⌃", Meta: "⌘", Shift: "⇧" } : { Control: "Ctrl" }),
};

interface Shortcut {
  label: string;
  modifiers: Modifier[];
  key: string;
}

/** None of these types a character, so all of them work while the cursor is in a segment. */
export const SHORTCUTS = {
  togglePlay: { label: "Play or pause", modifiers: [ACTION], key: "K" },
  skipBack: { label: "Skip back", modifiers: [ACTION], key: "J" },
  skipForward: { label: "Skip forward", modifiers: [ACTION], key: "L" },
  previousSegment: { label: "Previous segment", modifiers: ["Alt"], key: "ArrowUp" },
  nextSegment: { label: "Next segment", modifiers: ["Alt"], key: "ArrowDown" },
  split: { label: "Split at cursor", modifiers: [], key: "Enter" },
  merge: { label: "Merge with next", modifiers: [ACTION], key: "M" },
  bookmark: { label: "Bookmark", modifiers: [ACTION], key: "B" },
  find: { label: "Find and replace", modifiers: [COMMAND], key: "F" },
  undo: { label: "Undo", modifiers: [COMMAND], key: "Z" },
  redo: { label: "Redo", modifiers: [COMMAND, "Shift"], key: "Z" },
  save: { label: "Save", modifiers: [COMMAND], key: "S" },
} satisfies Record<string, Shortcut>;

export type ShortcutName = keyof typeof SHORTCUTS;

export const SHORTCUT_NAMES = Object.keys(SHORTCUTS) as ShortcutName[];

export function findShortcut(event: KeyboardEvent): ShortcutName | undefined {
  if (event.isComposing) return undefined;
  return SHORTCUT_NAMES.find((name) => {
    const { key, modifiers }: Shortcut = SHORTCUTS[name];
    return (
      event.key.toLowerCase() === key.toLowerCase() &&
      MODIFIERS.every(
        (modifier) => event.getModifierState(modifier) === modifiers.includes(modifier),
      )
    );
  });
}

export function getKeyLabels(name: ShortcutName): string[] {
  const { modifiers, key } = SHORTCUTS[name];
  return [...modifiers, key].map((keyName) => KEY_LABELS[keyName] ?? keyName);
}

/** Formats the keys of a shortcut: "Ctrl+S". */
export function formatShortcut(name: ShortcutName): string {
  return getKeyLabels(name).join(IS_APPLE ? "" : "+");
}

/** Formats a tooltip: "Save (Ctrl+S)". */
export function describeShortcut(name: ShortcutName): string {
  return `${SHORTCUTS[name].label} (${formatShortcut(name)})`;
}
