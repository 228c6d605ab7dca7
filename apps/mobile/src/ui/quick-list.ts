import { ScrollView } from 'react-native';

/** Props that spare a FlashList work before it first shows. */
export const quickList = {
  // It would draw and measure two rows at a time.
  overrideProps: { initialDrawBatchSize: 100 },
  // It makes this an animated component, which its default already is.
  renderScrollComponent: ScrollView,
};
