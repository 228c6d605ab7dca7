import { useState } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { useGrowingInputStyles } from './growing-input-styles';
import type { GrowingInputProps } from './GrowingInput';
import { useColors } from './theme';

export function GrowingInput({ label, onSubmit, ...input }: GrowingInputProps) {
  const styles = useGrowingInputStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused]}>
      {/* A textarea does not grow, so an unseen copy of its text sets the height. */}
      <Text aria-hidden style={[styles.text, unseen]}>
        {input.value}
        {'\u200B'}
      </Text>
      <TextInput
        {...input}
        multiline
        aria-label={label}
        placeholderTextColor={useColors().muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onKeyPress={(event) => {
          if (!isSubmit(event.nativeEvent as unknown as KeyboardEvent)) return;
          event.preventDefault();
          onSubmit();
        }}
        style={[styles.text, StyleSheet.absoluteFill]}
      />
    </View>
  );
}

function isSubmit({ key, shiftKey, ctrlKey, metaKey, isComposing, keyCode }: KeyboardEvent) {
  // Safari ends an input method's conversion before its Enter arrives, and marks it only by 229.
  if (key !== 'Enter' || shiftKey || isComposing || keyCode === 229) return false;
  // An on-screen keyboard has no other way to make a new line.
  return ctrlKey || metaKey || !matchMedia('(pointer: coarse)').matches;
}

const unseen = { opacity: 0, userSelect: 'none' } as const;
