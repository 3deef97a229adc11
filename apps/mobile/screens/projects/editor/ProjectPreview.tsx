import { useMutation } from '@tanstack/react-query';
import { addHours } from 'date-fns/addHours';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PublishOffer } from '@investor-network/contract/listing-figures';
import { LISTING_DAYS } from '@investor-network/contract/projects';
import { space } from '@investor-network/design-tokens';
import { ErrorBanner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/Text';
import { PurchaseSheet } from '@/screens/billing/PurchaseSheet';
import { api } from '@/services/api';
import { ProjectHeading, ProjectPitch, tagsOf } from '../ProjectPage';
import { ProjectRow } from '../ProjectRow';
import { showPublished } from '../show-published';
import { FreeListingSheet } from './FreeListingSheet';
import type { CompleteProject } from './project-form';

interface PreviewProps {
  id: string;
  fields: CompleteProject;
  /** Tells whether the server has what is shown here. */
  save: () => Promise<boolean>;
  onEdit: () => void;
}

export function ProjectPreview({ id, fields, save, onEdit }: PreviewProps) {
  const { t } = useTranslation();
  const [expiresAt] = useState(() => addHours(new Date(), LISTING_DAYS * 24).toISOString());
  const offer = useMutation({
    mutationFn: async () => ((await save()) ? api.get<PublishOffer>(`/projects/${id}/offer`) : null),
  });
  const ask = () => offer.mutate();

  return (
    <Screen
      scroll
      header={
        <Header
          title={t('projects.preview.title')}
          onBack={onEdit}
          actions={<IconButton icon="edit" label={t('common.edit')} onPress={onEdit} />}
        />
      }
      footer={
        <>
          <ErrorBanner error={offer.error} onRetry={ask} />
          <Button label={t('projects.preview.publish')} busy={offer.isPending} onPress={ask} />
        </>
      }
    >
      <SectionLabel>{t('projects.preview.inFeed')}</SectionLabel>
      <View style={styles.row}>
        <ProjectRow isPreview project={{ ...fields, id, expiresAt, saved: false }} tags={tagsOf(fields)} />
      </View>
      <SectionLabel>{t('projects.preview.onPage')}</SectionLabel>
      <ProjectHeading project={fields} />
      <ProjectPitch project={fields} />

      {offer.data?.funding === 'free' && (
        <FreeListingSheet
          id={id}
          project={fields}
          offer={offer.data}
          onClose={offer.reset}
          onOfferChanged={ask}
          onPublished={showPublished}
        />
      )}
      <PurchaseSheet
        visible={Boolean(offer.data) && offer.data?.funding !== 'free'}
        project={{ id, publishedAt: null }}
        onClose={offer.reset}
        onPublished={showPublished}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -space.gutter, marginTop: -space.md } });
