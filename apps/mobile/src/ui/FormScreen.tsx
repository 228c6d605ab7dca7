import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardScrollView } from '../platform/keyboard';
import { Screen } from './Screen';
import { Text } from './Text';
import { size, space } from './theme';

interface FormScreenProps {
  /** Stays put above the form: a `Header`, a `Banner`. */
  header?: ReactNode;
  /** Makes this a page of its own, such as Sign-in: a large title over a narrow column. */
  title?: string;
  description?: string;
  children: ReactNode;
}

/** A scrolling screen that keeps the focused field, and the button below it, above the keyboard. */
export function FormScreen({ header, title, description, children }: FormScreenProps) {
  return (
    <Screen>
      {header}
      <KeyboardScrollView bottomOffset={96} keyboardShouldPersistTaps="handled">
        <View style={[styles.form, title !== undefined && styles.page]}>
          {title !== undefined && (
            <View style={styles.intro}>
              <Text variant="title" role="heading">
                {title}
              </Text>
              {description ? <Text color="muted">{description}</Text> : null}
            </View>
          )}
          {children}
        </View>
      </KeyboardScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', alignSelf: 'center', padding: space.lg, gap: space.lg },
  page: { maxWidth: size.form, padding: space.xl, paddingTop: space.xxl },
  intro: { gap: space.sm, marginBottom: space.sm },
});
