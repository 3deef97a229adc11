import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DECK_MEGABYTES, deckRoutes } from '@investor-network/contract/decks';
import { DECK_ACCESS } from '@investor-network/contract/project-fields';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SingleChoice } from '@/components/form/ChoiceGroup';
import { FieldNote } from '@/components/form/Field';
import { layout } from '@/components/layout';
import { Point } from '@/components/Point';
import { ProgressBar } from '@/components/ProgressBar';
import { confirm } from '@/components/prompts';
import { toast } from '@/components/toast';
import { call } from '@/services/api';
import { formatSize } from '@/services/file-size';
import { useStore } from '@/services/store';
import { fieldLabel } from '../editor/field-words';
import type { Editor } from '../editor/use-editor';
import { refreshProject } from '../queries';
import { chooseDeck, deckUploads, uploadDeck } from './deck-transfers';

export function DeckField({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  const { id, isDraft } = editor;
  const deck = editor.stored?.deck;
  const upload = useStore(deckUploads)[id];

  const storeDraft = async () => editor.edit.revision === null && editor.send();
  const choose = () => chooseDeck().then((file) => file && uploadDeck(id, file, storeDraft), toast.error);
  const askToRemove = () =>
    confirm({
      title: t('projects.deck.removeTitle'),
      message: t('projects.deck.removeMessage'),
      confirmLabel: t('projects.deck.remove'),
      danger: true,
      async onConfirm() {
        await call(deckRoutes.remove, { params: { id } });
        await refreshProject(id);
      },
    });

  return (
    <>
      {deck && <Point icon="picture-as-pdf">{`${deck.name} · ${formatSize(deck.bytes)}`}</Point>}
      {upload && !upload.error ? (
        <View style={layout.panel}>
          <Point icon="upload">
            {t('projects.deck.sending', {
              name: upload.file.name,
              percent: Math.round(100 * upload.progress),
            })}
          </Point>
          <ProgressBar label={t('projects.deck.progress')} share={upload.progress} />
          <Button compact kind="quiet" label={t('common.cancel')} onPress={upload.cancel} />
        </View>
      ) : (
        <View style={layout.stack}>
          {upload && (
            <ErrorBanner error={upload.error} onRetry={() => uploadDeck(id, upload.file, storeDraft)} />
          )}
          <View style={layout.wrap}>
            <Button
              compact
              kind="outline"
              icon="upload"
              label={t(deck ? 'projects.deck.replace' : 'projects.deck.choose')}
              onPress={choose}
            />
            {deck && <Button compact kind="quiet" label={t('projects.deck.remove')} onPress={askToRemove} />}
          </View>
          <FieldNote
            hint={t(isDraft ? 'projects.deck.hint' : 'projects.deck.hintListed', {
              megabytes: DECK_MEGABYTES,
            })}
          />
        </View>
      )}
      <SingleChoice
        look="tiles"
        label={fieldLabel('deckAccess')}
        options={DECK_ACCESS.map((value) => ({
          value,
          label: t(`projects.deck.access.${value}`),
          hint: t(`projects.deck.accessHint.${value}`),
        }))}
        value={editor.form.deckAccess}
        onChange={(deckAccess) => editor.change({ deckAccess })}
      />
    </>
  );
}
