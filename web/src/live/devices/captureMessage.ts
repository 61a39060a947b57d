/** The indexes of the capture worklet's inputs. */
export const INPUT_INDEXES = { microphone: 0, tab: 1 } as const;

export type CaptureInput = keyof typeof INPUT_INDEXES;

/** What the capture worklet posts for each buffer. */
export interface CaptureMessage {
  /** The sum of the inputs. */
  samples: Float32Array;
  /** False if the microphone's input was disconnected or held only zeros. */
  hasMicrophoneSound: boolean;
}
