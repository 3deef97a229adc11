import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@investor-network/design-tokens';
import { Button } from './Button';
import { isLargeText, layout } from './layout';

type Action = Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'onPress'>;

/** A main button after a narrower outlined one. Large text stacks them. */
export function ActionPair({ main, other }: { main: Action; other?: Action | false }) {
  return (
    <View style={isLargeText ? layout.stack : layout.row}>
      {other && <Button kind="outline" {...other} style={!isLargeText && styles.other} />}
      <Button {...main} style={!isLargeText && styles.main} />
    </View>
  );
}

const styles = StyleSheet.create({
  other: { flex: 3, paddingHorizontal: space.sm },
  main: { flex: 5, paddingHorizontal: space.sm },
});
