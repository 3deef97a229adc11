import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { colors, typeScale } from '@investor-network/design-tokens';
import { Input } from './Input';
import { Text } from './Text';

/** An unboxed input that grows with its text. */
export function WritingArea({ style, ...input }: ComponentProps<typeof Input>) {
  return <Input multiline {...input} style={[styles.area, style]} />;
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
  },
  counter: { textAlign: 'right' },
});
