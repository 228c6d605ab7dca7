import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * Goes around a FlashList. On the web a covered screen has no size, so the list would measure its
 * rows as nothing, draw them all and lose its place.
 */
export function PausedWhileCovered({ children }: { children: ReactNode }) {
  const covered = !useIsFocused() && Platform.OS === 'web';
  return <Activity mode={covered ? 'hidden' : 'visible'}>{children}</Activity>;
}
