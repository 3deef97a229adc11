import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { characterCount } from '@investor-network/contract/fields';
import { POST_LIMITS, type Post } from '@investor-network/contract/posts';
import { space, typeScale } from '@investor-network/design-tokens';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { ConfirmEmailBanner } from '@/components/ConfirmEmailBanner';
import { FieldNote } from '@/components/form/Field';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { PageTabs } from '@/components/PageTabs';
import { confirm } from '@/components/prompts';
import { RichText } from '@/components/RichText';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { Counter, WritingArea } from '@/components/WritingArea';
import type { ScreenProps } from '@/navigation/routes';
import { FederateSwitch } from '@/screens/federation/FederateSwitch';
import { useIsOnline } from '@/services/connection';
import { haptics } from '@/services/haptics';
import { SubjectCard } from '../Subject';
import { DraftImages } from './DraftImages';
import { isEmptyPost, type About } from './post-draft';
import { TagChips } from './TagChips';
import { Toolbar } from './Toolbar';
import { draftNameOf, useComposer } from './use-composer';
import { useFormatting } from './use-formatting';

const PAGES = ['write', 'preview'] as const;

function Composer({ about, onPosted }: { about: About; onPosted: (post: Post) => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const composer = useComposer(about, onPosted);
  const { draft, change, subject, problems, isSending, sendError } = composer;
  const { inputProps, format } = useFormatting(draft.body, (body) => change({ body }));
  const [page, setPage] = useState<(typeof PAGES)[number]>('write');
  const scroller = useRef<ScrollView>(null);
  const kind = about.newsId ? 'news' : about.projectId ? 'project' : 'post';
  const hasContent = !isEmptyPost(draft);

  const send = () => composer.send() || scroller.current?.scrollToEnd();
  const askToDiscard = () =>
    confirm({
      title: t('posts.composer.discardTitle'),
      message: t('posts.composer.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      danger: true,
      onConfirm: () => composer.discard(),
    });
  const actions = (
    <>
      {hasContent && (
        <IconButton
          icon="delete-outline"
          size="medium"
          tone="faint"
          label={t('posts.composer.discard')}
          disabled={isSending}
          onPress={askToDiscard}
        />
      )}
      <Button
        compact
        label={t('posts.composer.send')}
        busy={isSending}
        disabled={composer.isPicking}
        onPress={send}
        style={styles.send}
      />
    </>
  );
  const tagsHint = t(composer.hasSuggestion ? 'posts.composer.suggested' : 'posts.composer.tagsHint');

  return (
    <Screen header={<Header title={t(`posts.composer.title.${kind}`)} actions={actions} />}>
      <ConfirmEmailBanner />
      {!isOnline && !sendError && <Banner icon="cloud-off" message={t('posts.composer.offline')} />}
      <PageTabs
        pages={PAGES.map((value) => ({ value, label: t(`posts.composer.${value}`) }))}
        value={page}
        onChange={setPage}
      />
      {sendError && (
        <View style={styles.failure}>
          <ErrorBanner error={sendError} onRetry={send} />
        </View>
      )}
      {composer.isLoaded && (
        <View style={[layout.fill, isSending && styles.locked]}>
          <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {subject.data ? (
              <SubjectCard {...subject.data} />
            ) : (
              <ErrorBanner error={subject.error} onRetry={subject.refetch} />
            )}
            {page === 'write' ? (
              <WritingArea
                {...inputProps}
                autoFocus
                readOnly={isSending}
                aria-label={t('posts.composer.field')}
                placeholder={t(`posts.composer.placeholder.${kind}`)}
                style={[styles.text, typeScale.reading]}
              />
            ) : (
              <View style={styles.text}>
                {draft.body.trim() ? (
                  <RichText markdown={draft.body} />
                ) : (
                  <Text tone="faint">{t('posts.composer.nothingToPreview')}</Text>
                )}
              </View>
            )}
            <DraftImages
              images={draft.images}
              onRemove={page === 'write' ? composer.removeImage : undefined}
            />
            <View style={layout.row}>
              <View style={layout.fill}>
                <FieldNote
                  error={problems?.body}
                  hint={hasContent ? t('posts.composer.draftKept') : undefined}
                />
              </View>
              <Counter length={characterCount(draft.body)} limit={POST_LIMITS.body.max} />
            </View>
            <TagChips
              tags={composer.tags}
              inherited={subject.data?.tags}
              hint={kind === 'post' ? tagsHint : undefined}
              error={problems?.industry}
              onChange={composer.chooseTags}
            />
            <FederateSwitch
              label={t('posts.federate.label')}
              hint={t('posts.federate.hint')}
              value={draft.federate}
              onChange={(federate) => change({ federate })}
            />
          </ScrollView>
          {page === 'write' && (
            <Toolbar
              onFormat={format}
              onAddImages={composer.addImages}
              canAddImages={composer.canAddImages}
            />
          )}
        </View>
      )}
    </Screen>
  );
}

export function ComposerScreen({ route, navigation }: ScreenProps<'Composer'>) {
  const { t } = useTranslation();
  const about = { newsId: route.params?.newsId, projectId: route.params?.projectId };
  function showPost({ id }: Post) {
    haptics.success();
    toast.success(t('posts.composer.sent'));
    navigation.replace('Post', { id });
  }
  return <Composer key={draftNameOf(about)} about={about} onPosted={showPost} />;
}

const styles = StyleSheet.create({
  send: { marginRight: 10 },
  failure: { paddingHorizontal: space.gutter, paddingTop: space.sm },
  locked: { pointerEvents: 'none', opacity: 0.6 },
  body: { flexGrow: 1, padding: space.gutter, paddingBottom: space.sm, gap: space.md },
  text: { flexGrow: 1, flexShrink: 0, minHeight: 112, padding: 0 },
});
