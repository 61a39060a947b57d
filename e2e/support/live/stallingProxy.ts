import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

const LOOPBACK_HOST = "127.0.0.1";

export interface StallingProxy {
  port: number;
  /** Stops forwarding in both directions. Sockets stay open and new ones are accepted. */
  stall(): void;
  /** Forwards again, beginning with the bytes that were held. */
  resume(): void;
  close(): Promise<void>;
}

/** Starts a loopback TCP proxy that can fail the way a mobile network does: in silence. */
export async function startStallingProxy(targetPort: number): Promise<StallingProxy> {
  const sockets = new Set<Socket>();
  let heldOperations: (() => void)[] | null = null;

  function runOrHold(operation: () => void): void {
    if (heldOperations) heldOperations.push(operation);
    else operation();
  }

  function forward(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on("data", (bytes) => runOrHold(() => destination.write(bytes)));
    source.on("error", () => source.destroy());
    source.on("close", () => {
      sockets.delete(source);
      runOrHold(() => destination.end());
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ port: targetPort, host: LOOPBACK_HOST, noDelay: true });
    forward(client, upstream);
    forward(upstream, client);
  });
  await once(server.listen(0, LOOPBACK_HOST), "listening");

  return {
    port: (server.address() as AddressInfo).port,
    stall() {
      heldOperations ??= [];
    },
    resume() {
      const operations = heldOperations ?? [];
      heldOperations = null;
      for (const operation of operations) operation();
    },
    async close() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), "close");
    },
  };
}
