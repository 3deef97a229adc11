import { useMutation } from '@tanstack/react-query';
import { addHours } from 'date-fns/addHours';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cardOf } from '@investor-network/contract/project-excerpt';
import type { PublishableFields } from '@investor-network/contract/project-fields';
import { LISTING_DAYS, listingOf, projectRoutes } from '@investor-network/contract/projects';
import { space } from '@investor-network/design-tokens';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/Text';
import { toast } from '@/components/toast';
import { useMe } from '@/context/me';
import { listInWords } from '@/i18n/lists';
import { PurchaseSheet } from '@/screens/billing/PurchaseSheet';
import { call } from '@/services/api';
import { changedFields } from '@/services/merge-fields';
import { OwnDeckRow } from '../deck/DeckRow';
import { ListingView } from '../listing/ListingView';
import { ProjectRow, tagsOf } from '../ProjectRow';
import { showPublished } from '../show-published';
import { fieldLabels } from './field-words';
import { FreeListingSheet } from './FreeListingSheet';
import { missingParts, type Part } from './missing-parts';
import type { Editor } from './use-editor';

interface PreviewProps {
  editor: Editor;
  fields: PublishableFields;
  onEdit: (part?: Part) => void;
}

export function ProjectPreview({ editor, fields, onEdit }: PreviewProps) {
  const { t } = useTranslation();
  const { id, stored } = editor;
  const me = useMe();
  const [expiresAt] = useState(() => addHours(new Date(), LISTING_DAYS * 24).toISOString());
  const [firstShown] = useState(fields);
  const changedElsewhere = changedFields(firstShown, fields);

  // Whatever is published or paid for names the revision that holds exactly what was on screen at the press.
  const asking = useMutation({
    async mutationFn() {
      const { base, revision } = await editor.send();
      if (revision === null || changedFields<typeof base>(fields, base).length > 0) return null;
      return { revision, offer: await call(projectRoutes.offer, { params: { id } }) };
    },
  });
  const ask = () => asking.mutate();
  const asked = asking.data?.revision === editor.edit.revision ? asking.data : undefined;
  const showOtherVersion = () => {
    asking.reset();
    editor.refresh().catch(toast.error);
  };

  const missing = missingParts(editor);
  const parts = listInWords(missing.map((part) => t(`projects.editor.parts.${part}.missed`)));
  return (
    <Screen
      scroll
      header={
        <>
          <Header
            title={t('projects.preview.title')}
            onBack={() => onEdit()}
            actions={<IconButton icon="edit" label={t('common.edit')} onPress={() => onEdit()} />}
          />
          {changedElsewhere.length > 0 && (
            <Banner
              icon="devices"
              message={t('projects.preview.changed', { fields: fieldLabels(changedElsewhere) })}
            />
          )}
        </>
      }
      footer={
        <>
          <ErrorBanner error={asking.error} onRetry={ask} />
          <Button label={t('projects.preview.publish')} busy={asking.isPending} onPress={ask} />
        </>
      }
    >
      {missing.length > 0 && (
        <Banner
          inset
          icon="lightbulb-outline"
          message={t('projects.preview.missing', { parts })}
          action={{ label: t('projects.preview.add'), onPress: () => onEdit(missing[0]) }}
        />
      )}
      <SectionLabel>{t('projects.preview.inFeed')}</SectionLabel>
      <View style={styles.row}>
        <ProjectRow
          isPreview
          project={{ ...cardOf(fields), id, expiresAt, saved: false }}
          tags={tagsOf(fields)}
        />
      </View>
      <SectionLabel>{t('projects.preview.onPage')}</SectionLabel>
      <ListingView
        id={id}
        listing={listingOf(fields, stored?.pictureKey)}
        owner={me}
        expiresAt={expiresAt}
        deck={stored?.deck && <OwnDeckRow id={id} deck={stored.deck} access={fields.deckAccess} />}
      />

      {asked?.offer.funding === 'free' && (
        <FreeListingSheet
          project={{ ...fields, id, revision: asked.revision }}
          offer={asked.offer}
          onClose={asking.reset}
          onOfferChanged={ask}
          onOutdated={showOtherVersion}
          onPublished={showPublished}
        />
      )}
      {asking.data && asking.data.offer.funding !== 'free' && (
        <PurchaseSheet
          visible
          project={{ id, publishedAt: null, revision: asking.data.revision }}
          onClose={asking.reset}
          onOutdated={showOtherVersion}
          onPublished={showPublished}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -space.gutter, marginTop: -space.md } });
