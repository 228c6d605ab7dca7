import { CommonActions } from '@react-navigation/native';
import type { TabRoutes } from './routes';

/** The action that shows a tab as it was left, but for `params`, and closes what lies over it. */
export const showTab = <Name extends keyof TabRoutes>(screen: Name, params?: TabRoutes[Name]) =>
  CommonActions.navigate('Tabs', { screen, params, merge: true });
