export default async function stopSharedServers(): Promise<void> {
  await Promise.all(globalThis.sharedServers.map((server) => server.stop()));
}
