import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { setThreadOnScreen } from '../../platform/push';

/** A thread raises no alert while its screen is in front. */
export function useThreadOnScreen(threadId: string): void {
  useFocusEffect(
    useCallback(() => {
      setThreadOnScreen(threadId).catch(() => {});
      return () => void setThreadOnScreen(undefined).catch(() => {});
    }, [threadId]),
  );
}
