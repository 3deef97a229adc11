import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '@investor-network/design-tokens';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useRevealedPart } from './reveal-error';

interface FoldProps {
  title: string;
  /** What it holds, shown while it is closed. */
  note: string;
  /** Draws the eye to the note. */
  isMissed?: boolean;
  /** The member came for this part, so it starts open and in view. */
  isWanted?: boolean;
  /** Opens it, so that no error is hidden. */
  hasError?: boolean;
  /** A way to fill it without opening it. */
  offer?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** An optional part of a form, closed until it is wanted. */
export function Fold({ title, note, isMissed, isWanted = false, hasError, offer, children }: FoldProps) {
  const [isOpen, setIsOpen] = useState(isWanted);
  const revealing = useRevealedPart(isWanted);
  if (hasError && !isOpen) setIsOpen(true);
  return (
    <View {...revealing} style={styles.fold}>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={[layout.row, styles.head]}>
        <View style={layout.fill}>
          <Text>{title}</Text>
          {!isOpen && (
            <Text variant="note" tone={isMissed ? 'gold' : 'faint'} numberOfLines={1}>
              {note}
            </Text>
          )}
        </View>
        <Icon name={isOpen ? 'expand-less' : 'expand-more'} tone="faint" />
      </Touchable>
      {offer && (
        <View style={[layout.wrap, styles.offer]}>
          <Chip role="button" {...offer} />
        </View>
      )}
      {isOpen && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fold: { borderBottomWidth: 1, borderBottomColor: colors.rule },
  head: { minHeight: sizes.control + space.sm, paddingVertical: space.sm },
  offer: { paddingBottom: space.sm },
  body: { gap: space.lg, paddingBottom: space.lg },
});
