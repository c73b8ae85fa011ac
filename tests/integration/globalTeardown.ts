export default async function stopSharedServer(): Promise<void> {
  await globalThis.sharedServer?.stop();
}
