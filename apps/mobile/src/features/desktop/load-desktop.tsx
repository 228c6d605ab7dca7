export { Desktop } from './Desktop';

/** React Native reports no keys outside a text field. */
export const hasKeyboard = () => false;
