import { selectionAsync } from 'expo-haptics';

/** A light tick under the finger, for a choice that took effect. */
export function hapticTick(): void {
  // Rejects on a device with no vibrator.
  selectionAsync().catch(() => {});
}
