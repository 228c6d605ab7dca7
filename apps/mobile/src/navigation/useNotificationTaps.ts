import {
  getActionFromState,
  getStateFromPath,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { onNotificationTap } from '../platform/notification-taps';
import { linking, type StackRoutes } from './routes';

/** Props for the navigation container. A tap waits for it, and so for the session and the data. */
export function useNotificationTaps() {
  const ref = useNavigationContainerRef<StackRoutes>();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (!ready) return;
    return onNotificationTap((path) => {
      const state = getStateFromPath(path, linking.config);
      const action = state && getActionFromState(state, linking.config);
      if (!action) return;
      // Whatever was open, Back then leads to the Inbox.
      ref.dispatch(StackActions.popTo('Tabs', { screen: 'Inbox' }));
      ref.dispatch(action);
    });
  }, [ready, ref]);

  return { ref, onReady: () => setReady(true) };
}
