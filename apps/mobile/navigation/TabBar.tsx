import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { openMenu } from '@/components/prompts';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { TabEntry } from './feature';
import { openPath } from './open';
import { COMPOSE_ENTRIES } from './registry';

const useNoBadge = () => 0;

function TabButton({
  tab,
  isCurrent,
  onPress,
}: {
  tab: TabEntry<object>;
  isCurrent: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { useBadge = useNoBadge } = tab;
  const count = useBadge();
  const label = t(tab.label);
  const tone = isCurrent ? 'main' : 'accent';
  return (
    <Touchable
      role="tab"
      aria-selected={isCurrent}
      aria-label={count > 0 ? t('common.tabWithBadge', { label, count }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={tab.icon} tone={tone} />
      <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </Text>
      <Badge count={count} style={styles.badge} />
    </Touchable>
  );
}

function ComposeDisc() {
  const { t } = useTranslation();
  const items = COMPOSE_ENTRIES.map(({ label, hint, icon, path }) => ({
    label: t(label),
    hint: t(hint),
    icon,
    onPress: () => openPath(path),
  }));
  return (
    <Touchable
      aria-label={t('common.create')}
      onPress={() => openMenu({ title: t('common.create'), items })}
      style={styles.disc}
    >
      <Icon name="add" tone="page" />
    </Touchable>
  );
}

/** The disc keeps the middle. A fifth tab makes three on the left, since the last has the longest label. */
export function TabBar({
  state,
  navigation,
  insets,
  tabs,
}: BottomTabBarProps & { tabs: TabEntry<object>[] }) {
  const buttons = state.routes.map((route, index) => {
    const tab = tabs[index];
    const isCurrent = index === state.index;
    const press = () => {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isCurrent) navigation.navigate(route.name, route.params);
    };
    return tab && <TabButton key={route.key} tab={tab} isCurrent={isCurrent} onPress={press} />;
  });
  const half = Math.ceil(buttons.length / 2);
  const side = (part: typeof buttons) => (
    <View role={part.length > 0 ? 'tablist' : undefined} style={styles.side}>
      {part}
    </View>
  );

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      <View style={[layout.column, styles.row]}>
        {side(buttons.slice(0, half))}
        {COMPOSE_ENTRIES.length > 0 && <ComposeDisc />}
        {side(buttons.slice(half))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.page, borderTopWidth: 1, borderTopColor: colors.rule },
  row: { flexDirection: 'row' },
  side: { flex: 1, flexDirection: 'row' },
  // Tabs share the spare width, so that a long label takes what it needs when there are five.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.target,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.xs,
  },
  label: { fontSize: 11 },
  badge: { position: 'absolute', top: space.xs, left: '50%', marginLeft: space.xs },
  disc: {
    width: sizes.control,
    height: sizes.control,
    marginTop: -14,
    marginHorizontal: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
