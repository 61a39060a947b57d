export type * from "./devices";
export type * from "./state";
