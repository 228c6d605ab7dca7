/** A phone app is on the device already. */
export function keepShellOffline(): void {}
