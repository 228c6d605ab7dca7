import { createContext, createElement, use, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { Ornament } from './Ornament';
import { avatarColors } from './theme';

interface AvatarProps {
  /** Picks the colour, so that it survives a rename and tells namesakes apart. */
  id: string;
  name: string;
  size?: number;
  /** Squares are for groups, circles for people. */
  square?: boolean;
}

/** Draws the photo of the person with this id, if they have one, over their initial. */
export const AvatarPhoto = createContext<ComponentType<{ id: string }>>(() => null);

/** Decoration: the name belongs beside it, or in the label of whatever holds it. */
export function Avatar({ id, name, size = 40, square }: AvatarProps) {
  const shape = { width: size, height: size, borderRadius: size / (square ? 4 : 2) };
  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor: fillFor(id) }]}>
      <Ornament
        allowFontScaling={false}
        style={[styles.initial, { fontSize: size * 0.44, lineHeight: size * 0.6 }]}
      >
        {initialOf(name)}
      </Ornament>
      {!square && createElement(use(AvatarPhoto), { id })}
    </View>
  );
}

function fillFor(id: string) {
  const sum = Array.from(id).reduce((total, character) => total + character.charCodeAt(0), 0);
  return avatarColors.fills[sum % avatarColors.fills.length];
}

function initialOf(name: string) {
  const initial = /[\p{L}\p{N}]\p{M}*/u.exec(name)?.[0] ?? Array.from(name)[0] ?? '?';
  return initial.toUpperCase();
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initial: { color: avatarColors.initial, fontWeight: '600', userSelect: 'none' },
});
