import { z } from "zod";

import type { Schemas } from "../api";

export type Preferences = Schemas["Preferences"];
export type DisplaySettings = Preferences["display"];
export type PreferenceSection = keyof Preferences;

/** Validates the copy that is cached on the device. */
export const preferencesSchema = z.object({
  display: z.object({
    fontFamily: z.enum(["atkinson", "lexend", "literata", "jetbrainsMono"]),
    fontSizePt: z.number(),
    textColor: z.string(),
    backgroundTheme: z.enum(["dark", "light", "contrast", "custom"]),
    backgroundColor: z.string(),
    lineSpacing: z.number(),
    keepAwake: z.boolean(),
  }),
  voice: z.object({ voiceId: z.string().nullable(), speed: z.number(), language: z.string() }),
  quickPhrases: z.array(z.string()),
  attention: z.object({ words: z.array(z.string()), alertOnSpeechResume: z.boolean() }),
  vocabulary: z.array(z.string()),
}) satisfies z.ZodType<Preferences>;
