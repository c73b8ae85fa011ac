export function acceptConfirmation(): Promise<boolean> {
  return Promise.resolve(true);
}

export function declineConfirmation(): Promise<boolean> {
  return Promise.resolve(false);
}
