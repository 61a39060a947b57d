import { createNetworkMonitor } from "../networkMonitor";

function createMonitor(initialState) {
  const addNetworkStateListener = jest.fn();
  const monitor = createNetworkMonitor({
    addNetworkStateListener,
    getNetworkStateAsync: async () => initialState,
  });
  return { monitor, emitState: addNetworkStateListener.mock.calls[0][0] };
}

test("a launch in airplane mode is offline", async () => {
  const { monitor } = createMonitor({ isConnected: false });
  await Promise.resolve();

  expect(monitor.isOnline()).toBe(false);
});

test("a local network with no internet is online", async () => {
  const { monitor } = createMonitor({ isConnected: true, isInternetReachable: false });
  await Promise.resolve();

  expect(monitor.isOnline()).toBe(true);
});

test("a late initial state does not override a newer event", async () => {
  const { monitor, emitState } = createMonitor({ isConnected: false });
  emitState({ isConnected: true });
  await Promise.resolve();

  expect(monitor.isOnline()).toBe(true);
});

test("listeners receive each change once", () => {
  const { monitor, emitState } = createMonitor({ isConnected: true });
  const listener = jest.fn();
  monitor.subscribe(listener);

  [false, false, true].forEach((isConnected) => emitState({ isConnected }));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
