// react-native-web spreads plain props and styles at every render, through a Babel helper that
// defines each property by itself.
export default Object.assign;
