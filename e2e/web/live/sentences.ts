export const TRAIN = "The train to the city leaves in the morning.";
export const DINNER = "We will have dinner near the station.";
// The recognizer has misheard "dinner" in the American voice.
export const BRITISH_VOICE_INDEX = 1;
