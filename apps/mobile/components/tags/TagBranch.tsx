import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '@investor-network/design-tokens';
import { haptics } from '@/services/haptics';
import { Icon, type IconName } from '../Icon';
import { layout } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface TagBranchProps {
  label: string;
  count?: number;
  /** `mixed`: narrowed to some of its children. */
  checked: boolean | 'mixed';
  role: 'checkbox' | 'radio';
  disabled?: boolean;
  onToggle: () => void;
  /** What screen readers call the arrow. */
  childrenLabel: string;
  /** Until the member presses the arrow. */
  startsOpen: boolean;
  /** The chips of its children, if it has any. */
  children?: ReactNode;
}

function iconOf({ role, checked }: Pick<TagBranchProps, 'role' | 'checked'>): IconName {
  if (role === 'radio') return checked ? 'radio-button-checked' : 'radio-button-unchecked';
  if (checked === 'mixed') return 'indeterminate-check-box';
  return checked ? 'check-box' : 'check-box-outline-blank';
}

/** An industry or a region: a row to choose it, and an arrow that opens its sectors or countries. */
export function TagBranch(props: TagBranchProps) {
  const { label, count, checked, role, disabled, onToggle, childrenLabel, startsOpen, children } = props;
  const [wasOpened, setWasOpened] = useState<boolean>();
  // Stays open when its last chip is taken back.
  if (startsOpen && wasOpened === undefined) setWasOpened(true);
  const isOpen = wasOpened ?? false;
  return (
    <View style={styles.branch}>
      <View style={styles.row}>
        <Touchable
          role={role}
          aria-checked={role === 'radio' ? Boolean(checked) : checked}
          disabled={disabled}
          onPress={() => {
            haptics.light();
            onToggle();
          }}
          style={[styles.choice, disabled && styles.disabled]}
        >
          <Icon name={iconOf(props)} size="medium" tone={checked ? 'main' : 'faint'} />
          <Text variant="item" style={layout.shrink}>
            {label}
            {count !== undefined && <Text variant="caption" tone="supporting">{` ${count}`}</Text>}
          </Text>
        </Touchable>
        {children && (
          <Touchable
            aria-label={childrenLabel}
            aria-expanded={isOpen}
            onPress={() => setWasOpened(!isOpen)}
            style={styles.arrow}
          >
            <Icon name={isOpen ? 'expand-less' : 'expand-more'} size="medium" tone="faint" />
          </Touchable>
        )}
      </View>
      {isOpen && children && <View style={styles.children}>{children}</View>}
    </View>
  );
}

export function MoreBranches({ count, onPress }: { count: number; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={[styles.branch, styles.more]}>
      <Text variant="note" tone="supporting">
        {t('common.moreChoices', { count })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Reaches over the gutters, so that its rule runs from edge to edge.
  branch: { marginHorizontal: -space.gutter, borderBottomWidth: 1, borderBottomColor: colors.rule },
  row: { flexDirection: 'row' },
  choice: {
    flexShrink: 1,
    minHeight: sizes.target + space.xs,
    paddingHorizontal: space.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  arrow: {
    flexGrow: 1,
    minWidth: sizes.control,
    paddingRight: space.gutter,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  children: { paddingLeft: 46, paddingRight: space.gutter, paddingBottom: space.sm },
  more: { minHeight: sizes.target, paddingHorizontal: space.gutter, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
