import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';

/** Arrangements that most screens need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  tight: { gap: space.xs },
  stack: { gap: space.md },
  gutter: { paddingHorizontal: space.gutter },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  /** A list's row, with its rule. */
  listRow: { padding: space.gutter, gap: space.sm, borderBottomWidth: 1, borderBottomColor: colors.rule },
  /** A raised box. */
  panel: { padding: 14, gap: space.sm, borderRadius: radii.box, backgroundColor: colors.raised },
});
