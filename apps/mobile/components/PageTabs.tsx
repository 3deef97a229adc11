import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '@investor-network/design-tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PageTabsProps<Value extends string> {
  /** A count above zero follows the label: "Nordic grid · 4". */
  pages: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PageTabs<Value extends string>({ pages, value: current, onChange }: PageTabsProps<Value>) {
  return (
    <View style={styles.frame}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {pages.map(({ value, label, count }) => (
          <Touchable
            key={value}
            role="tab"
            aria-selected={value === current}
            onPress={() => onChange(value)}
            style={styles.tab}
          >
            <View style={[styles.underline, value === current && styles.current]}>
              <Text variant="tab" tone={value === current ? 'main' : 'faint'}>
                {count ? `${label} · ${count}` : label}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderBottomWidth: 1, borderBottomColor: colors.rule },
  row: { paddingHorizontal: space.xs },
  tab: { minWidth: sizes.target, paddingHorizontal: 10, alignItems: 'center' },
  underline: {
    minHeight: sizes.target,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  current: { borderBottomColor: colors.accent },
});
