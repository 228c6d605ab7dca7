import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Loading } from './Loading';
import { useColors } from './theme';

const PATIENCE_MS = 700;

/** For a wait that is nearly always too short to show: a spinner would only flash, and prolong it. */
export function Starting() {
  const backgroundColor = useColors().background;
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return slow ? <Loading /> : <View style={{ flex: 1, backgroundColor }} />;
}
