export { systemClock } from "./clock";
export type * from "./devices";
export { createProcessLocks } from "./locks";
export type * from "./state";
