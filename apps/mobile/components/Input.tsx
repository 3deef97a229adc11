import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { colors } from '@investor-network/design-tokens';
import { enlarged } from '@/services/text-size';
import { MOST_TEXT_SCALE } from './Text';

// Phones grow an input of several lines by themselves.
const GROWING = Platform.OS === 'web' && ({ fieldSizing: 'content' } as TextStyle);

/** The bare input within `Field`, `SearchField` and `WritingArea`. */
export function Input({ style, ...input }: TextInputProps & { ref?: Ref<TextInput> }) {
  return (
    <TextInput
      placeholderTextColor={colors.faint}
      selectionColor={colors.accent}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MOST_TEXT_SCALE}
      {...input}
      style={enlarged([input.multiline && GROWING, style], MOST_TEXT_SCALE)}
    />
  );
}
