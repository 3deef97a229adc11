import { StyleSheet, View } from 'react-native';
import { space } from '@investor-network/design-tokens';
import { Text } from './Text';

/** The large opening of a screen whose header has no title. */
export function Intro({ title, children }: { title: string; children?: string }) {
  return (
    <View style={styles.intro}>
      <Text variant="title" heading={1}>
        {title}
      </Text>
      {children && <Text tone="supporting">{children}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: space.sm, marginBottom: space.sm } });
