import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  SHORTLIST_STATUSES,
  shortlistRoutes,
  type ShortlistStatus,
} from '@investor-network/contract/shortlist';
import { Button, IconButton } from '@/components/Button';
import { Chip, ChipBar } from '@/components/Chip';
import { PagedList } from '@/components/PagedList';
import { EmptyState } from '@/components/states';
import { toast } from '@/components/toast';
import { usePagedRoute } from '@/hooks/use-paged-query';
import { useRefreshOnReturn } from '@/hooks/use-refresh-on-return';
import { openTab } from '@/navigation/open';
import { call } from '@/services/api';
import { saveFile } from '@/services/save-file';
import { NoteSheet, type PrivateNote } from '../NoteSheet';
import { refreshShortlist, SHORTLIST_KEY } from '../queries';
import { ShortlistRow } from './ShortlistRow';

interface ShortlistPageProps {
  /** As the link gives it. */
  linkedStatus: string | undefined;
  onChange: (status: ShortlistStatus | undefined) => void;
}

export function ShortlistPage({ linkedStatus, onChange }: ShortlistPageProps) {
  const { t } = useTranslation();
  const status = SHORTLIST_STATUSES.find((known) => known === linkedStatus);
  const list = usePagedRoute(shortlistRoutes.list, {
    queryKey: SHORTLIST_KEY,
    query: { status },
    saved: true,
  });
  useRefreshOnReturn(refreshShortlist);
  const [note, setNote] = useState<PrivateNote>();
  const counts = list.pages?.[0]?.counts;
  const total = counts && Object.values(counts).reduce((sum, count) => sum + count, 0);

  const empty = status ? (
    <EmptyState icon="filter-alt-off" title={t('investors.shortlist.noneWithStatus')}>
      <Button compact label={t('investors.shortlist.all')} onPress={() => onChange(undefined)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="bookmark-border"
      title={t('investors.shortlist.none')}
      message={t('investors.shortlist.noneHint')}
    >
      <Button
        compact
        label={t('investors.shortlist.browse')}
        onPress={() => openTab('Projects', { page: 'browse' })}
      />
    </EmptyState>
  );
  return (
    <>
      <View role="radiogroup" aria-label={t('investors.shortlist.filter')}>
        <ChipBar>
          {[undefined, ...SHORTLIST_STATUSES].map((choice) => (
            <Chip
              key={choice ?? 'all'}
              role="radio"
              label={t(choice ? `investors.shortlist.statuses.${choice}` : 'investors.shortlist.all')}
              count={(choice ? counts?.[choice] : total) || undefined}
              selected={choice === status}
              onPress={() => onChange(choice)}
            />
          ))}
        </ChipBar>
      </View>
      <PagedList
        key={status}
        list={list}
        skeleton="person"
        keyOf={({ projectId }) => projectId}
        renderItem={(item) => <ShortlistRow item={item} onEditNote={setNote} />}
        empty={empty}
      />
      {note && <NoteSheet key={note.key} note={note} onClose={() => setNote(undefined)} />}
    </>
  );
}

export function ExportShortlistButton() {
  const { t } = useTranslation();
  const download = useMutation({
    async mutationFn() {
      // As bytes: read as text, the file would lose the byte order mark that Excel needs.
      const bytes = (await call(shortlistRoutes.export, { responseType: 'arraybuffer' })) as ArrayBuffer;
      await saveFile('shortlist.csv', new Uint8Array(bytes), 'text/csv');
    },
    onError: toast.error,
  });
  return (
    <IconButton
      icon="file-download"
      label={t('investors.shortlist.export')}
      disabled={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}
