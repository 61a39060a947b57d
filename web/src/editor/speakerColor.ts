import { palettes } from "@sayline/core/design";

/** Returns the CSS variable of a speaker's colour, which follows the light or dark scheme. */
export function getSpeakerCssColor(speakerIndex: number): string {
  return `var(--speakers-${speakerIndex % palettes.light.speakers.length})`;
}
