import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { space } from '@investor-network/design-tokens';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorState, SkeletonRows } from '@/components/states';
import { Answer, PendingExchange, PromptBubble } from './Messages';
import { useMessages } from './queries';

/** A conversation, oldest first. `pending` is a prompt that waits for its answer. */
export function Transcript({ threadId, pending }: { threadId: string; pending?: string }) {
  const { t } = useTranslation();
  const { items, error, hasMore, hasFailedMore, loadMore, refresh } = useMessages(threadId);
  const scroller = useRef<ScrollView>(null);
  const shownKey = useRef<string>(undefined);

  // An answer is read from its beginning, so the view goes to the newest prompt and not to the end.
  const showOnce = (key: string, { nativeEvent }: LayoutChangeEvent) => {
    if (shownKey.current === key) return;
    shownKey.current = key;
    scroller.current?.scrollTo({ y: nativeEvent.layout.y - space.gutter, animated: false });
  };
  const newestPrompt = items?.find(({ role }) => role === 'user');

  // Earlier messages go in above the reader's place. The web has no `maintainVisibleContentPosition`.
  const oldestId = items?.at(-1)?.id;
  const drawn = useRef({ oldestId, height: 0 });
  const keepPlace = (_width: number, height: number) => {
    const before = drawn.current;
    drawn.current = { oldestId, height };
    if (before.oldestId !== oldestId && items?.some(({ id }) => id === before.oldestId))
      scroller.current?.scrollTo({ y: height - before.height, animated: false });
  };

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
      onContentSizeChange={keepPlace}
    >
      {!items && (error ? <ErrorState error={error} onRetry={refresh} /> : <SkeletonRows count={2} />)}
      {hasFailedMore && <ErrorBanner error={error} />}
      {hasMore && <Button compact kind="quiet" label={t('assistant.earlier')} onPress={loadMore} />}
      {[...(items ?? [])].reverse().map((message) => (
        <View
          key={message.id}
          onLayout={message === newestPrompt ? (event) => showOnce(message.id, event) : undefined}
        >
          {message.role === 'user' ? (
            <PromptBubble content={message.content} />
          ) : (
            <Answer message={message} />
          )}
        </View>
      ))}
      {pending && (
        <View onLayout={() => scroller.current?.scrollToEnd({ animated: false })}>
          <PendingExchange prompt={pending} />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1, padding: space.gutter, gap: space.xl } });
