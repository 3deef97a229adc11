import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PublishOffer } from '@investor-network/contract/listing-figures';
import {
  EDIT_CONFLICT,
  LISTING_DAYS,
  projectRoutes,
  type OwnProject,
} from '@investor-network/contract/projects';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { Point } from '@/components/Point';
import { Sheet } from '@/components/Sheet';
import { Spinner } from '@/components/states';
import { Text } from '@/components/Text';
import { FitCount } from '@/screens/investors/FitNote';
import { call } from '@/services/api';
import { hasStatus } from '@/services/api-error';
import { formatDayAndTime } from '@/services/dates';
import { OrderStatus, PayButton } from './OrderParts';
import { refreshAfterPayment, useOpenStore } from './queries';
import { TestStore } from './TestStore';
import { useListingOffer } from './use-listing-offer';
import { useOrder } from './use-order';

interface PurchaseSheetProps {
  visible: boolean;
  /** A draft that the server has, or an expired project, with the revision that the member has seen. */
  project: Pick<OwnProject, 'id' | 'publishedAt' | 'revision'>;
  onClose: () => void;
  /** Another device has changed it since, so nothing was paid or published. The caller closes the sheet. */
  onOutdated: () => void;
  /** Called once, when the project is live. The caller closes the sheet. */
  onPublished: (project: OwnProject) => void;
  /** What the last period brought. */
  children?: ReactNode;
}

/** Pays for a listing, or spends a credit on one. */
export function PurchaseSheet({ visible, ...props }: PurchaseSheetProps) {
  return visible && <OpenSheet {...props} />;
}

function OpenSheet({
  project,
  onClose,
  onOutdated,
  onPublished,
  children,
}: Omit<PurchaseSheetProps, 'visible'>) {
  const { t } = useTranslation();
  const [kind] = useState<ListingKind>(project.publishedAt ? 'relist' : 'new');
  const opening = useOpenStore();
  const store = opening.data;
  const listing = useListingOffer(project.id, onPublished);
  const [revision] = useState(project.revision);
  const order = useOrder({ productId: 'listing', projectId: project.id, revision });
  const spendCredit = useMutation({
    mutationFn: () => call(projectRoutes.publish, { params: { id: project.id }, body: { revision } }),
    onSettled: refreshAfterPayment,
  });

  const isOutdated = [order.error, spendCredit.error].some(
    (error) => hasStatus(error, 409) && error.code === EDIT_CONFLICT,
  );
  const reportOutdated = useEffectEvent(onOutdated);
  useEffect(() => {
    if (isOutdated) reportOutdated();
  }, [isOutdated]);

  const offer = listing.data?.offer;
  const needsPayment = offer?.funding === 'payment';
  const failure = listing.error ?? opening.error;

  const footer = (
    <>
      <OrderStatus order={order} />
      <ErrorBanner error={spendCredit.error} />
      {needsPayment && store === null && <Banner inset message={t(`billing.listing.${kind}.unavailable`)} />}
      {needsPayment && (
        <PayButton order={order} label={(price) => t(`billing.listing.${kind}.pay`, { price })} />
      )}
      {offer && !needsPayment && (
        <Button
          label={t(`billing.listing.${kind}.useCredit`)}
          busy={spendCredit.isPending}
          onPress={() => spendCredit.mutate()}
        />
      )}
      <Button
        kind="outline"
        label={t(order.isWaiting || order.isUnsent ? 'common.close' : `billing.listing.${kind}.leave`)}
        onPress={onClose}
      />
    </>
  );

  return (
    <Sheet visible title={t(`billing.listing.${kind}.title`)} onClose={onClose} footer={footer}>
      {children}
      {offer && <Terms kind={kind} offer={offer} price={order.price} isWaiting={order.isWaiting} />}
      {!offer && !failure && <Spinner />}
      {!order.outcome && (
        <ErrorBanner error={failure} onRetry={() => Promise.all([listing.refetch(), opening.refetch()])} />
      )}
      {needsPayment && store?.isLocal && <TestStore purchase={order.pending} />}
    </Sheet>
  );
}

type ListingKind = 'new' | 'relist';

interface TermsProps {
  kind: ListingKind;
  offer: PublishOffer;
  price?: string;
  isWaiting: boolean;
}

function Terms({ kind, offer, price, isWaiting }: TermsProps) {
  const { t } = useTranslation();
  const cost = offer.funding === 'payment' ? price : t('billing.listing.nothingToPay');
  return (
    <>
      <View style={[layout.panel, layout.tight]}>
        <Text variant="section" tone="gold">
          {[t('billing.listing.days', { count: LISTING_DAYS }), cost].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="figure">
          {isWaiting
            ? t('billing.listing.startsWhenPaid')
            : t('billing.listing.until', { end: formatDayAndTime(offer.endsAt) })}
        </Text>
      </View>
      {kind === 'new' && <FitCount count={offer.fit} />}
      <Point icon={kind === 'new' ? 'edit' : 'link'}>{t(`billing.listing.${kind}.point`)}</Point>
      <Point icon="notifications-none">{t('billing.listing.reminders')}</Point>
      <Point icon="credit-card-off">{t('billing.listing.oneTime')}</Point>
    </>
  );
}
