import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PublishOffer } from '@investor-network/contract/listing-figures';
import { LISTING_DAYS, type OwnProject } from '@investor-network/contract/projects';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { labelOf } from '@/i18n/vocabulary';
import { openTab } from '@/navigation/open';
import { Point } from '@/components/Point';
import { api } from '@/services/api';
import { hasStatus } from '@/services/api-error';
import { formatDayAndTime } from '@/services/dates';
import type { CompleteProject } from './project-form';

interface FreeListingProps {
  id: string;
  project: CompleteProject;
  offer: PublishOffer;
  onClose: () => void;
  /** Another device spent the free listing meanwhile. */
  onOfferChanged: () => void;
  onPublished: (project: OwnProject) => void;
}

export function FreeListingSheet({
  id,
  project,
  offer,
  onClose,
  onOfferChanged,
  onPublished,
}: FreeListingProps) {
  const { t } = useTranslation();
  const publish = useMutation({
    mutationFn: () => api.post<OwnProject>(`/projects/${id}/publish`),
    onSuccess: onPublished,
    onError: (error) => hasStatus(error, 402) && onOfferChanged(),
  });
  const keepAsDraft = () => {
    onClose();
    openTab('Projects', { page: 'mine' });
  };
  return (
    <Sheet
      visible
      title={t('projects.free.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={publish.error} />
          <Button
            label={t('projects.free.publish')}
            busy={publish.isPending}
            onPress={() => publish.mutate()}
          />
          <Button kind="outline" label={t('projects.free.keep')} onPress={keepAsDraft} />
        </>
      }
    >
      <View style={[layout.panel, layout.tight]}>
        <Text variant="section" tone="gold">
          {t('projects.free.days', { count: LISTING_DAYS })}
        </Text>
        <Text variant="figure">{t('projects.free.until', { end: formatDayAndTime(offer.endsAt) })}</Text>
      </View>
      <Followers project={project} followers={offer.followers} />
      <Point icon="edit">{t('projects.free.editable')}</Point>
      <Point icon="notifications-none">{t('projects.free.reminders')}</Point>
      <Point icon="credit-card-off">{t('projects.free.neverRenews')}</Point>
      <Text variant="caption" tone="faint">
        {t('projects.free.terms')}
      </Text>
    </Sheet>
  );
}

function Followers({
  project,
  followers: { investors, members },
}: { project: CompleteProject } & Pick<PublishOffer, 'followers'>) {
  const { t } = useTranslation();
  const place = {
    industry: labelOf('industry', project.industry),
    region: labelOf('region', project.region),
  };
  const count = investors ?? members;
  if (count === null) return <Point icon="groups">{t('projects.free.fewFollowers', place)}</Point>;
  return (
    <Point icon="groups">
      <Text variant="name">
        {t(investors === null ? 'projects.free.members' : 'projects.free.investors', { count })}
      </Text>{' '}
      {t('projects.free.follow', place)}
    </Point>
  );
}
