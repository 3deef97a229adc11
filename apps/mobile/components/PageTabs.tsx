import { useEffect, useRef, useState } from 'react';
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
  const scroller = useRef<ScrollView>(null);
  const [frameWidth, setFrameWidth] = useState(0);
  const [widths, setWidths] = useState<Record<string, number>>({});

  // Centres the current page where there are more than fit.
  const upToCurrent = pages.slice(0, pages.findIndex(({ value }) => value === current) + 1);
  const end = upToCurrent.reduce((sum, { value }) => sum + (widths[value] ?? 0), 0);
  const offset = Math.max(0, end - ((widths[current] ?? 0) + frameWidth) / 2);
  useEffect(() => {
    scroller.current?.scrollTo({ x: offset, animated: false });
  }, [offset]);

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scroller}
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
            onLayout={({ nativeEvent: { layout } }) =>
              setWidths((known) => ({ ...known, [value]: layout.width }))
            }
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
