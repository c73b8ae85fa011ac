import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import { onTestFinished } from 'vitest';

interface TcpProxy {
  /** The target's URL, with the proxy's host and port. */
  url: string;
  /** Resets every connection and refuses new ones, as a stopped server does. */
  stop(): void;
  restart(): Promise<void>;
  /** While silent, the proxy keeps its connections open and accepts new ones, but drops all data. */
  setSilent(isSilent: boolean): void;
}

const POSTGRES_PORT = 5432;

/** Forwards connections to the host of `targetUrl` until the current test finishes. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isSilent = false;

  function createFilter(): Transform {
    return new Transform({
      transform: (chunk, _encoding, callback) => callback(null, isSilent ? undefined : chunk),
    });
  }

  const server = createServer((socket) => {
    sockets.add(socket);
    const upstream = connect(Number(target.port || POSTGRES_PORT), target.hostname);
    pipeline(socket, createFilter(), upstream, createFilter(), socket, () =>
      sockets.delete(socket),
    );
  });

  async function startListening(port: number): Promise<void> {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  function stopListening(): void {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  }

  await startListening(0);
  onTestFinished(stopListening);
  const { port } = server.address() as AddressInfo;
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${port}`;
  return {
    url: url.href,
    stop: stopListening,
    restart: () => startListening(port),
    setSilent: (value) => {
      isSilent = value;
    },
  };
}
