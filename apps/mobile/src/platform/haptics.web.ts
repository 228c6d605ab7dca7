export function hapticTick(): void {}
