import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Gives Android's Back button to a screen that is outside the navigator. */
export function useBackButton(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
