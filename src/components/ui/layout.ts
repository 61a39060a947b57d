/** Keeps content at a readable width on tablets and in landscape. */
export const CENTERED_COLUMN = { alignSelf: "center", width: "100%", maxWidth: 640 } as const;
