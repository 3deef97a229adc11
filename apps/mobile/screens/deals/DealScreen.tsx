import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { View } from 'react-native';
import { dealRoutes, type Deal } from '@investor-network/contract/deals';
import { Button, IconButton } from '@/components/Button';
import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { MemberRow } from '@/components/MemberRow';
import { confirm, openMenu, type MenuItem } from '@/components/prompts';
import { safetyMenuItems } from '@/components/safety';
import { Footer, Screen, ScrollBody } from '@/components/Screen';
import { QueryView } from '@/components/states';
import { Text } from '@/components/Text';
import { useMe } from '@/context/me';
import { openPath, openTab } from '@/navigation/open';
import type { ScreenProps } from '@/navigation/routes';
import { openChatWith } from '@/screens/chats/open-chat';
import { call } from '@/services/api';
import { dropRow } from '@/services/cached-rows';
import { formatDay } from '@/services/dates';
import { share } from '@/services/links';
import { DealText, STATE_LOOKS } from './DealText';
import { dealQuery, showChangedDeal } from './queries';

interface Shown {
  deal: Deal;
  isOwn: boolean;
}

function StatePanel({ deal: { state, verifiedAt, rejectReason }, isOwn }: Shown) {
  const isLive = state === 'verified' && verifiedAt;
  return (
    <View style={layout.panel}>
      <View style={layout.row}>
        <Icon name={STATE_LOOKS[state].icon} tone={STATE_LOOKS[state].tone} size="medium" />
        <Text variant="control" style={layout.shrink}>
          {isLive ? t('deals.detail.verifiedOn', { day: formatDay(verifiedAt) }) : t(`deals.states.${state}`)}
        </Text>
      </View>
      <Text variant="note" tone="supporting" selectable>
        {t(`deals.detail.notes.${isLive && isOwn ? 'verifiedOwn' : state}`, { reason: rejectReason ?? '' })}
      </Text>
    </View>
  );
}

function Actions({ deal: { id, state, title, posterId }, isOwn }: Shown) {
  if (state === 'closed') return null;
  const main = isOwn
    ? { label: t('common.edit'), onPress: () => openPath(`/deals/${id}/edit`) }
    : { label: t('deals.detail.contact'), onPress: () => openChatWith(posterId, { kind: 'deal', id }) };
  return (
    <Footer>
      <View style={layout.row}>
        {state === 'verified' && (
          <Button
            kind="outline"
            label={t('common.share')}
            onPress={() => share(`/deals/${id}`, title)}
            style={layout.fill}
          />
        )}
        <Button {...main} style={layout.fill} />
      </View>
    </Footer>
  );
}

function ownMenuItems({ id, state }: Deal): (MenuItem | false)[] {
  const askToClose = () =>
    confirm({
      title: t('deals.detail.closeTitle'),
      message: t('deals.detail.closeMessage'),
      confirmLabel: t('deals.detail.close'),
      onConfirm: async () => showChangedDeal(await call(dealRoutes.close, { params: { id } })),
    });
  const askToDelete = () =>
    confirm({
      title: t('deals.detail.deleteTitle'),
      message: t('deals.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
      async onConfirm() {
        await call(dealRoutes.delete, { params: { id } });
        dropRow(id);
        openTab('Deals', { page: 'mine' });
      },
    });
  return [
    state !== 'closed' && { label: t('deals.detail.close'), icon: 'lock-outline', onPress: askToClose },
    { label: t('common.delete'), icon: 'delete-outline', danger: true, onPress: askToDelete },
  ];
}

export function DealScreen({ route: { params }, navigation }: ScreenProps<'Deal'>) {
  const query = useQuery(dealQuery(params.id));
  const isOwn = useMe().id === query.data?.posterId;
  const showMenu = (deal: Deal) =>
    openMenu({
      title: deal.title,
      items: isOwn
        ? ownMenuItems(deal)
        : safetyMenuItems({ targetType: 'deal', targetId: deal.id }, deal.poster, () => navigation.goBack()),
    });
  const shown = query.isSuccess ? query.data : undefined;
  const menu = shown && (
    <IconButton icon="more-horiz" label={t('common.more')} onPress={() => showMenu(shown)} />
  );

  return (
    <Screen
      header={<Header title={t(isOwn ? 'deals.detail.ownTitle' : 'deals.detail.title')} actions={menu} />}
    >
      <QueryView query={query}>
        {(deal) => (
          <>
            <ScrollBody>
              <DealText deal={deal}>
                {!isOwn && <MemberRow member={deal.poster} />}
                <StatePanel deal={deal} isOwn={isOwn} />
              </DealText>
            </ScrollBody>
            <Actions deal={deal} isOwn={isOwn} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
