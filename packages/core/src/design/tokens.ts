export type SectionName = "live" | "conversation" | "file";

export type SectionColors = {
  /** A filled surface, such as a primary button or the player. */
  strong: string;
  /** Text and icons on `strong`. */
  onStrong: string;
  /** A tinted surface, such as a tile or a chip. */
  soft: string;
  /** Text and icons on `soft`, `canvas` and `surface`. */
  accent: string;
};

export type Palette = Record<SectionName, SectionColors> & {
  canvas: string;
  surface: string;
  divider: string;
  /** The outline of a field or an inactive control; 3:1 against `surface`. */
  outline: string;
  text: string;
  secondaryText: string;
  danger: string;
  onDanger: string;
  dangerSoft: string;
  warning: string;
  warningSoft: string;
  /** The background of a search match or an attention word. */
  highlight: string;
  onHighlight: string;
  scrim: string;
  shadow: string;
  /** Speaker label colours, by order of first speech; see `getSpeakerColor`. */
  speakers: readonly [string, ...string[]];
};

export const palettes: Record<"light" | "dark", Palette> = {
  light: {
    canvas: "#f1f1f4",
    surface: "#ffffff",
    divider: "#e4e4e8",
    outline: "#8a8a94",
    text: "#111111",
    secondaryText: "#555555",
    danger: "#b3261e",
    onDanger: "#ffffff",
    dangerSoft: "#fde4e0",
    warning: "#6b4700",
    warningSoft: "#fdf0cf",
    highlight: "#ffe27a",
    onHighlight: "#111111",
    scrim: "#00000080",
    shadow: "#0000001a",
    live: { strong: "#46558a", onStrong: "#ffffff", soft: "#d5d9ee", accent: "#46558a" },
    conversation: { strong: "#1d5c2a", onStrong: "#ffffff", soft: "#cbdecb", accent: "#1d5c2a" },
    file: { strong: "#874a15", onStrong: "#ffffff", soft: "#efd7cd", accent: "#874a15" },
    speakers: ["#46558a", "#874a15", "#1d5c2a", "#8a2f6b", "#0f5f6b", "#5b3fa3"],
  },
  dark: {
    canvas: "#0e0f14",
    surface: "#1c1d26",
    divider: "#30323e",
    outline: "#7c7f8e",
    text: "#f4f4f7",
    secondaryText: "#b2b4c0",
    danger: "#ffb4ab",
    onDanger: "#4f0a05",
    dangerSoft: "#4a1a16",
    warning: "#f7d58a",
    warningSoft: "#3f3110",
    highlight: "#ffe27a",
    onHighlight: "#111111",
    scrim: "#000000b3",
    shadow: "#00000066",
    live: { strong: "#5364a3", onStrong: "#ffffff", soft: "#272e4d", accent: "#b4bff5" },
    conversation: { strong: "#2b7339", onStrong: "#ffffff", soft: "#1c3622", accent: "#9fd8a8" },
    file: { strong: "#874a15", onStrong: "#ffffff", soft: "#3f2a1a", accent: "#f2b989" },
    speakers: ["#b4bff5", "#f2b989", "#9fd8a8", "#f3aed9", "#8ed7e3", "#d0b8ff"],
  },
};

export const radii = { control: 12, card: 12, sheet: 18, pill: 999 } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const fontSizes = {
  screenTitle: 32,
  heroTitle: 28,
  cardTitle: 20,
  rowTitle: 17,
  body: 17,
  detail: 14,
  sectionHeader: 13,
} as const;

export const MIN_TOUCH_TARGET = 48;

export function getSpeakerColor(palette: Pick<Palette, "speakers">, speakerIndex: number): string {
  return palette.speakers[speakerIndex % palette.speakers.length] ?? palette.speakers[0];
}
