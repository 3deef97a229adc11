import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';
import { textScale } from '@/services/text-size';

/** From this text size on, what shares a line on a phone needs one each. */
export const isLargeText = textScale >= 1.3;

/** Arrangements that most screens need. */
export const layout = StyleSheet.create({
  // Without a least width, a browser keeps text as wide as its longest word.
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  /** A row that large text turns into a column. */
  rowOrStack: isLargeText ? { gap: space.xs } : { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  tight: { gap: space.xs },
  stack: { gap: space.md },
  gutter: { paddingHorizontal: space.gutter },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  /** A list's row, with its rule. */
  listRow: { padding: space.gutter, gap: space.sm, borderBottomWidth: 1, borderBottomColor: colors.rule },
  /** A raised box. */
  panel: { padding: 14, gap: space.sm, borderRadius: radii.box, backgroundColor: colors.raised },
});
