// Browsers keep the focused field in view themselves.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardScrollView } from 'react-native';

export function KeyboardAvoider({ children }: { children: ReactNode }) {
  return <View style={styles.fill}>{children}</View>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
