import { Platform } from 'react-native';
import { Text, type TextProps } from './Text';

/**
 * Letters that are a picture and not words, such as an initial or a key's name. A browser draws
 * them by a style in public/index.html, so that they are no part of a control's label.
 */
export function Ornament({ children, ...text }: TextProps & { children: string }) {
  const letters = Platform.OS === 'web' ? { dataSet: { ornament: children } } : { children };
  return <Text aria-hidden {...text} {...letters} />;
}
