import type { NavigationContainerRef } from '@react-navigation/native';
import type { StackRoutes } from './routes';

export interface DocumentTitleProps {
  navigation: NavigationContainerRef<StackRoutes>;
}

/** Only a browser's tab has a title. */
export const DocumentTitle = (_: DocumentTitleProps) => null;
