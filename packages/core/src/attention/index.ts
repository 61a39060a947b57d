export type { TextSpan } from "./highlights";
