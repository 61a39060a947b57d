export {
  AttentionMonitor,
  type AttentionSettings,
  type CaptionOrigin,
  type TimedText,
} from "./AttentionMonitor";
export type { TextSpan } from "./highlights";
