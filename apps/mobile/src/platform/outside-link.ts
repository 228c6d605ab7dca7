import { Linking, type TextProps } from 'react-native';

/** Makes a `Text` open an address outside the app. */
export const outsideLink = (href: string, onFailure: () => void): TextProps => ({
  role: 'link',
  onPress: () => void Linking.openURL(href).catch(onFailure),
});
