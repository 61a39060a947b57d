import type { NetworkMonitor } from "@sayline/core/platform";
import type * as Network from "expo-network";

type NetworkModule = Pick<typeof Network, "addNetworkStateListener" | "getNetworkStateAsync">;

export function createNetworkMonitor(network: NetworkModule): NetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  let hasReceivedEvent = false;

  // `isInternetReachable` is ignored: a server on the local network works without the internet.
  function applyState({ isConnected = true }: Network.NetworkState): void {
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    listeners.forEach((listener) => listener(isOnline));
  }

  network.addNetworkStateListener((state) => {
    hasReceivedEvent = true;
    applyState(state);
  });
  void network.getNetworkStateAsync().then((state) => {
    if (!hasReceivedEvent) applyState(state);
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
