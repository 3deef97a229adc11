import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PublishOffer } from '@investor-network/contract/listing-figures';
import type { PublishableFields } from '@investor-network/contract/project-fields';
import {
  EDIT_CONFLICT,
  LISTING_DAYS,
  projectRoutes,
  type OwnProject,
} from '@investor-network/contract/projects';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { openTab } from '@/navigation/open';
import { Point } from '@/components/Point';
import { FitCount } from '@/screens/investors/FitNote';
import { call } from '@/services/api';
import { hasStatus } from '@/services/api-error';
import { formatDayAndTime } from '@/services/dates';

interface FreeListingProps {
  /** With the revision that was previewed. */
  project: PublishableFields & Pick<OwnProject, 'id' | 'revision'>;
  offer: PublishOffer;
  onClose: () => void;
  /** Another device spent the free listing meanwhile. */
  onOfferChanged: () => void;
  /** Another device changed the project since the preview. */
  onOutdated: () => void;
  onPublished: (project: OwnProject) => void;
}

export function FreeListingSheet({
  project,
  offer,
  onClose,
  onOfferChanged,
  onOutdated,
  onPublished,
}: FreeListingProps) {
  const { t } = useTranslation();
  const publish = useMutation({
    mutationFn: () =>
      call(projectRoutes.publish, { params: { id: project.id }, body: { revision: project.revision } }),
    onSuccess: onPublished,
    onError(error) {
      if (hasStatus(error, 402)) onOfferChanged();
      else if (hasStatus(error, 409) && error.code === EDIT_CONFLICT) onOutdated();
    },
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
      <FitCount count={offer.fit} />
      <Point icon="edit">{t('projects.free.editable')}</Point>
      <Point icon="notifications-none">{t('projects.free.reminders')}</Point>
      <Point icon="credit-card-off">{t('projects.free.neverRenews')}</Point>
      <Text variant="caption" tone="faint">
        {t('projects.free.terms')}
      </Text>
    </Sheet>
  );
}
