import { use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeProps } from 'react-native';
import { InLabelledControl } from './spoken';
import { createStyles, typography, type ColorName } from './theme';

export interface TextProps extends NativeProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof weights;
  centered?: boolean;
}

/** Without it, tools that compare a label with what it shows run neighbouring texts together. */
const WORD_BREAK = '\u200B';

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  centered,
  style,
  children,
  ...rest
}: TextProps) {
  const inks = useInks();
  const apart = use(InLabelledControl) && Boolean(children);
  return (
    <NativeText
      // Titles start large, and at full scale would leave no room for what they head.
      maxFontSizeMultiplier={variant === 'title' || variant === 'heading' ? 1.6 : 2.4}
      {...rest}
      style={[
        styles.text,
        variants[variant],
        inks[color],
        weight && weights[weight],
        centered && styles.centered,
        style,
      ]}
    >
      {apart ? (
        <InLabelledControl value={false}>
          {children}
          {WORD_BREAK}
        </InLabelledControl>
      ) : (
        children
      )}
    </NativeText>
  );
}

/** In a style sheet, since a browser gets any other style compiled anew at each render. */
const useInks = createStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const variants = StyleSheet.create(typography);
const weights = StyleSheet.create({
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
});
const styles = StyleSheet.create({
  // A browser would otherwise widen a row to its longest word.
  text: { minWidth: 0 },
  centered: { textAlign: 'center' },
});
