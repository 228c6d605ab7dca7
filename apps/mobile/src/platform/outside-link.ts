import { Linking, type TextProps } from 'react-native';
import { isSecondTap } from './double-tap';

/** Makes a `Text` open an address outside the app. */
export const outsideLink = (href: string, onFailure: () => void): TextProps => ({
  role: 'link',
  onPress: (event) => isSecondTap(event) || void Linking.openURL(href).catch(onFailure),
});
