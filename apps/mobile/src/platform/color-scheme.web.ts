import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

// react-native-web's hook keeps a copy in each component, which misses any change that comes while
// the component is paused under another screen. Here all read one value.
let scheme = Appearance.getColorScheme();
const listeners = new Set<() => void>();

Appearance.addChangeListener(({ colorScheme }) => {
  scheme = colorScheme;
  for (const listener of listeners) listener();
});

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useColorScheme = () => useSyncExternalStore(subscribe, () => scheme);
