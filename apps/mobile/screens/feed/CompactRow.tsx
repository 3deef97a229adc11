import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '@investor-network/design-tokens';
import { Icon, type IconName } from '@/components/Icon';
import { isLargeText, layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

type Part = string | false | null | undefined;

interface CompactRowProps {
  title: string;
  /** In gold, before the details. Parts that are empty are left out of both. */
  lead?: Part[];
  details: Part[];
  onOpen: () => void;
  onLongPress?: () => void;
  /** Says where a press leads, at the right. */
  icon?: IconName;
  /** At the right, as a part of the link. */
  trailing?: ReactNode;
  /** At the right, with a press of its own. */
  action?: ReactNode;
}

const joined = (parts: Part[]) => parts.filter(Boolean).join(' · ');

/** A headline over one line of details. At two lines it is 75 high, so a phone shows eight or more. */
export function CompactRow({
  title,
  lead = [],
  details,
  onOpen,
  onLongPress,
  icon,
  trailing,
  action,
}: CompactRowProps) {
  const [gold, faint] = [joined(lead), joined(details)];
  return (
    <View role="article" style={styles.row}>
      <Touchable
        role="link"
        feedback="highlight"
        onPress={onOpen}
        onLongPress={onLongPress}
        style={styles.link}
      >
        <View style={layout.fill}>
          <Text variant="tab" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="faint" numberOfLines={isLargeText ? 2 : 1}>
            {gold !== '' && (
              <Text variant="tag" tone="gold">
                {gold}
              </Text>
            )}
            {gold && faint ? ` · ${faint}` : faint}
          </Text>
        </View>
        {trailing}
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size="medium" tone="faint" />
          </View>
        )}
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  link: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingVertical: space.sm,
  },
  icon: { width: sizes.target, alignItems: 'center' },
});
