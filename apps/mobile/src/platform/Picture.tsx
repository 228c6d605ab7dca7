import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Fills its parent with an image from the device. Decoration: the parent carries the label. */
export function Picture({ uri, fit }: { uri: string; fit: 'cover' | 'contain' }) {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      contentFit={fit}
      // A copy on disk would outlive a sign-out.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
