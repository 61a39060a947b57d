/** Colour arithmetic on `#rrggbb` strings. */

export const MIN_TEXT_CONTRAST = 4.5;

type Channels = [red: number, green: number, blue: number];

function parseChannels(color: string): Channels {
  const value = Number.parseInt(color.slice(1, 7), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: string): number {
  const [red, green, blue] = parseChannels(color).map(linearizeChannel) as Channels;
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

export function isDarkColor(color: string): boolean {
  return getContrastRatio(color, "#ffffff") > getContrastRatio(color, "#000000");
}

/** Interpolates from `start` at `fraction` 0 to `end` at `fraction` 1. */
export function mixColors(start: string, end: string, fraction: number): string {
  const endChannels = parseChannels(end);
  const digits = parseChannels(start).map((channel, index) => {
    const mixed = Math.round(channel + ((endChannels[index] ?? 0) - channel) * fraction);
    return mixed.toString(16).padStart(2, "0");
  });
  return `#${digits.join("")}`;
}

/** Returns white or black, whichever has more contrast on `background`. */
export function getReadableColor(background: string): string {
  return isDarkColor(background) ? "#ffffff" : "#000000";
}
