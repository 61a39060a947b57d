export const TRAIN = "The train to the city leaves in the morning.";
export const DINNER = "We will have dinner near the station.";
// The recognizer mishears "dinner" in the American voice about one time in four.
export const BRITISH_VOICE_INDEX = 1;
