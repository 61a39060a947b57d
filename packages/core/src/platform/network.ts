/** The operating system's view of the network. Online does not imply that the server answers. */
export type NetworkMonitor = {
  isOnline(): boolean;
  /** Calls `listener` on each change, and returns a function that unsubscribes it. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
};
