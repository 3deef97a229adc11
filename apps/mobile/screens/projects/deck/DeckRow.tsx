import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { deckRoutes, type OfferedDeck, type OwnDeck } from '@investor-network/contract/decks';
import type { DraftFields } from '@investor-network/contract/project-fields';
import type { LiveProject } from '@investor-network/contract/projects';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { isLargeText, layout } from '@/components/layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { call } from '@/services/api';
import { formatSize } from '@/services/file-size';
import { refreshProject } from '../queries';
import { saveDeck } from './deck-transfers';

interface RowProps {
  isLocked: boolean;
  note: string;
  action?: ReactNode;
  below?: ReactNode;
}

function Row({ isLocked, note, action, below }: RowProps) {
  const { t } = useTranslation();
  return (
    <View style={layout.stack}>
      <View style={layout.rowOrStack}>
        <View style={[!isLargeText && layout.fill, layout.row, layout.stack]}>
          <Icon name={isLocked ? 'lock-outline' : 'picture-as-pdf'} tone="supporting" />
          <View style={layout.fill}>
            <Text variant="name">{t('projects.deck.title')}</Text>
            <Text variant="caption" tone="faint" aria-live="polite">
              {note}
            </Text>
          </View>
        </View>
        {action}
      </View>
      {below}
    </View>
  );
}

function ReadableRow({ id, fileName, note }: { id: string; fileName: string; note: string }) {
  const { t } = useTranslation();
  const [progress, setProgress] = useState(0);
  const reading = useMutation({
    mutationFn: () => saveDeck(deckRoutes.read, id, fileName, setProgress),
    onMutate: () => setProgress(0),
    // The right to read may have ended since the screen was loaded.
    onError: () => void refreshProject(id),
  });
  const read = () => reading.mutate();
  return (
    <Row
      isLocked={false}
      note={note}
      action={
        <Button
          compact
          kind="outline"
          label={t('projects.deck.read')}
          aria-label={t('projects.deck.readLabel')}
          busy={reading.isPending}
          onPress={read}
        />
      }
      below={
        reading.isPending ? (
          <ProgressBar label={t('projects.deck.progress')} share={progress} />
        ) : (
          <ErrorBanner error={reading.error} onRetry={read} />
        )
      }
    />
  );
}

/** Another member's deck. Before the member asks or opens it, the row says that the founder will see their name. */
export function DeckRow({ project, deck }: { project: LiveProject; deck: OfferedDeck }) {
  const { t } = useTranslation();
  const { id, title, owner } = project;
  const asking = useMutation({
    mutationFn: () => call(deckRoutes.ask, { params: { id } }),
    onSettled: () => refreshProject(id),
  });
  const ask = () => asking.mutate();
  const note = t(`projects.deck.status.${deck.status}`, {
    name: owner.displayName,
    size: formatSize(deck.bytes),
  });
  if (deck.status === 'open' || deck.status === 'allowed')
    return <ReadableRow id={id} fileName={`${title}.pdf`} note={note} />;
  return (
    <Row
      isLocked
      note={note}
      action={
        deck.status === 'locked' && (
          <Button
            compact
            kind="outline"
            label={t('projects.deck.ask')}
            busy={asking.isPending}
            onPress={ask}
          />
        )
      }
      below={<ErrorBanner error={asking.error} onRetry={ask} />}
    />
  );
}

export function OwnDeckRow({
  id,
  deck,
  access,
}: {
  id: string;
  deck: OwnDeck;
  access: DraftFields['deckAccess'];
}) {
  const { t } = useTranslation();
  return <ReadableRow id={id} fileName={deck.name} note={t(`projects.deck.accessHint.${access}`)} />;
}
