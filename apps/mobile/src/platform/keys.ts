import type { TextInputKeyPressEvent } from 'react-native';

/** A key that the app may take over. A phone's field acts on its keys before it reports them. */
export const plainKey = (_event: TextInputKeyPressEvent): string | undefined => undefined;
