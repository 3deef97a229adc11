import type { ComponentProps, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextStyle } from 'react-native';
import { colors, typeScale } from '@investor-network/design-tokens';
import { INPUT_LOOK } from './form/Field';
import { Text } from './Text';

/** An unboxed input that grows with its text. */
export function WritingArea({
  style,
  ...input
}: ComponentProps<typeof TextInput> & { ref?: Ref<TextInput> }) {
  return <TextInput {...INPUT_LOOK} multiline {...input} style={[styles.area, style]} />;
}

export function Counter({ length, limit }: { length: number; limit: number }) {
  return (
    <Text variant="caption" tone={length > limit ? 'danger' : 'faint'} style={styles.counter}>
      {`${length.toLocaleString('en')} / ${limit.toLocaleString('en')}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  area: {
    ...typeScale.excerpt,
    color: colors.main,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
    // Phones grow an input by themselves.
    ...(Platform.OS === 'web' && ({ fieldSizing: 'content' } as TextStyle)),
  },
  counter: { textAlign: 'right' },
});
