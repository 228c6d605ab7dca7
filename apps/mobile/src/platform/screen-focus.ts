import type { Ref } from 'react';
import type { ViewInstance } from 'react-native';

/** A phone's own stack moves the screen reader to a new screen, and back. */
export const useScreenFocus = (_shown: boolean): Ref<ViewInstance> | undefined => undefined;
