import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listingReportRoutes, type ListingReport } from '@investor-network/contract/listing-report';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { layout } from '@/components/layout';
import { SectionLabel, Text } from '@/components/Text';
import { usePagedRoute } from '@/hooks/use-paged-query';
import { NoteSheet, type PrivateNote } from '../NoteSheet';
import { reportKey } from '../queries';
import { PersonRow } from './PersonRow';

/** The report brings the first people. Asking for more switches to the paged list. */
export function People({ projectId: id, report }: { projectId: string; report: ListingReport }) {
  const { t } = useTranslation();
  const [wantsAll, setWantsAll] = useState(false);
  const [note, setNote] = useState<PrivateNote>();
  const all = usePagedRoute(listingReportRoutes.people, {
    queryKey: [...reportKey(id), 'people'],
    params: { id },
    query: { limit: 50 },
    enabled: wantsAll,
  });
  const loaded = wantsAll ? all.items : undefined;
  const people = loaded ?? report.people;
  const hasMore = loaded ? all.hasMore : report.peopleCursor !== null;
  return (
    <View style={layout.tight}>
      <SectionLabel>{t('investors.report.people')}</SectionLabel>
      {people.length === 0 && (
        <Text variant="note" tone="supporting">
          {t('investors.report.nobody')}
        </Text>
      )}
      <View>
        {people.map((person) => (
          <PersonRow
            key={person.member.id}
            projectId={id}
            isLive={report.period.isLive}
            person={person}
            onEditNote={setNote}
          />
        ))}
      </View>
      <ErrorBanner error={all.error} onRetry={all.refresh} />
      {hasMore && (
        <Button
          compact
          kind="quiet"
          label={t('investors.report.morePeople')}
          onPress={loaded ? all.loadMore : () => setWantsAll(true)}
        />
      )}
      {note && <NoteSheet key={note.key} note={note} onClose={() => setNote(undefined)} />}
    </View>
  );
}
