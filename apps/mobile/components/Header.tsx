import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';
import { Slot } from '@/context/features';
import { useMe } from '@/context/me';
import { useUnreadNotices } from '@/hooks/use-unread-notices';
import { useStore } from '@/services/store';
import { Avatar } from './Avatar';
import { IconButton } from './Button';
import { ConfirmEmailBanner } from './ConfirmEmailBanner';
import { DeletionBanner } from './DeletionBanner';
import { isLargeText } from './layout';
import { ScreenRefresh } from './Screen';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BarProps {
  title?: string;
  /** In place of a title. */
  middle?: ReactNode;
  /** Icon buttons, at the right. */
  actions?: ReactNode;
}

function Bar({ title, middle, leading, actions }: BarProps & { leading: ReactNode }) {
  const { t } = useTranslation();
  const refresh = useStore(use(ScreenRefresh));
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {leading}
        {refresh && (
          <IconButton
            icon="refresh"
            size="medium"
            tone="faint"
            label={t('common.refresh')}
            onPress={refresh}
          />
        )}
      </View>
      {title && (
        <Text variant="header" heading={1} numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </Text>
      )}
      {middle}
      <View style={[styles.side, styles.end]}>{actions}</View>
    </View>
  );
}

interface HeaderProps extends BarProps {
  onBack?: () => void;
  /** A cross in place of the arrow, for a screen whose choices it abandons. */
  closes?: boolean;
}

/** The header of a screen that covers the tabs. */
export function Header({ onBack, closes, ...bar }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(({ routes }) => routes[0]?.key === key);
  const back = onBack ?? (isFirst ? undefined : () => navigation.goBack());
  return (
    <Bar
      {...bar}
      leading={
        back && (
          <IconButton
            icon={closes ? 'close' : 'arrow-back'}
            label={t(closes ? 'common.close' : 'common.back')}
            onPress={back}
          />
        )
      }
    />
  );
}

function NoticesButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadNotices();
  return (
    <View>
      <IconButton
        icon="notifications-none"
        label={count > 0 ? t('common.unreadNotices', { count }) : t('common.notices')}
        onPress={() => navigation.navigate('Notices')}
      />
      {count > 0 && <View style={styles.dot} />}
    </View>
  );
}

/** A tab's header: the member's avatar, and after its own actions those that every tab has. */
export function TabHeader({ title, actions }: BarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  return (
    <>
      <Bar
        title={title}
        leading={
          <Touchable
            aria-label={t('common.profile')}
            onPress={() => navigation.navigate('Profile')}
            style={styles.avatar}
          >
            <Avatar member={me} />
          </Touchable>
        }
        actions={
          <>
            {actions}
            <NoticesButton />
            <Slot name="headerActions" />
          </>
        }
      />
      <ConfirmEmailBanner />
      <DeletionBanner />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.control, paddingHorizontal: 6, flexDirection: 'row', alignItems: 'center' },
  // Equal sides centre the title. With large text it needs whatever they can spare.
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    ...(isLargeText ? { flexGrow: 1, minWidth: sizes.target } : { flex: 1, minWidth: 2 * sizes.target }),
  },
  end: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  avatar: {
    width: sizes.target,
    height: sizes.target,
    marginLeft: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    pointerEvents: 'none',
    width: space.md,
    height: space.md,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.gold,
  },
});
