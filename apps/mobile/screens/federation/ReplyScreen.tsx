import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { projectReplyRoutes, type ProjectReply } from '@investor-network/contract/federation';
import { space } from '@investor-network/design-tokens';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { confirm, openMenu } from '@/components/prompts';
import { LinkedText } from '@/components/RichText';
import { safetyMenuItems } from '@/components/safety';
import { Screen } from '@/components/Screen';
import { QueryView } from '@/components/states';
import { Text } from '@/components/Text';
import { useSendableDraft } from '@/hooks/use-sendable-draft';
import { openPath } from '@/navigation/open';
import type { ScreenProps } from '@/navigation/routes';
import { Author } from '@/screens/posts/Author';
import { DraftBox, hasNoBody } from '@/screens/posts/DraftBox';
import { SubjectCard } from '@/screens/posts/Subject';
import { call } from '@/services/api';
import { formatDayAndTime } from '@/services/dates';
import { queryClient } from '@/services/query-client';
import { blockPersonItem } from './block-person';

const BLANK = { body: '' };
const replyKey = (id: string) => ['project-reply', id];
const show = (reply: ProjectReply) => queryClient.setQueryData(replyKey(reply.id), reply);

function AnswerBox({ reply: { id, author } }: { reply: ProjectReply }) {
  const { t } = useTranslation();
  const writing = useSendableDraft({
    name: `answer ${id}`,
    blank: BLANK,
    isEmpty: hasNoBody,
    deliver: (body) => call(projectReplyRoutes.answer, { params: { id }, body }).then(show),
  });
  return (
    <DraftBox
      label={t('federation.reply.field')}
      sendLabel={t('federation.reply.send')}
      writing={writing}
      onSend={() => writing.sending.mutate({})}
    >
      <Text variant="note" tone="faint">
        {t('federation.reply.isPublic', { handle: author.handle })}
      </Text>
    </DraftBox>
  );
}

function Answer({ replyId, answer }: { replyId: string; answer: ProjectReply['answers'][number] }) {
  const { t } = useTranslation();
  const askToDelete = () =>
    confirm({
      title: t('federation.reply.deleteTitle'),
      message: t('federation.reply.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
      onConfirm: () =>
        call(projectReplyRoutes.deleteAnswer, { params: { id: replyId, answerId: answer.id } }).then(show),
    });
  return (
    <View role="article" style={layout.panel}>
      <View style={layout.row}>
        <Text variant="caption" tone="faint" style={layout.fill}>
          {t('federation.reply.yours', { when: formatDayAndTime(answer.createdAt) })}
        </Text>
        <IconButton
          icon="delete-outline"
          size="medium"
          tone="faint"
          label={t('federation.reply.delete')}
          onPress={askToDelete}
        />
      </View>
      <LinkedText text={answer.body} variant="excerpt" />
    </View>
  );
}

function Exchange({ reply }: { reply: ProjectReply }) {
  const { t } = useTranslation();
  const { id, project, author, body, createdAt, answers, canAnswer } = reply;
  const scroller = useRef<ScrollView>(null);
  const answersShown = useRef(answers.length);
  function showNewAnswer() {
    if (answers.length > answersShown.current) scroller.current?.scrollToEnd();
    answersShown.current = answers.length;
  }
  return (
    <>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        contentContainerStyle={styles.body}
        onContentSizeChange={showNewAnswer}
      >
        <SubjectCard
          title={project.title}
          kind={t('federation.reply.project')}
          onPress={() => openPath(`/projects/${project.id}`)}
        />
        <View role="article" style={layout.tight}>
          <View style={layout.row}>
            <Author of={{ author: null, remoteActor: author }}>
              <View style={layout.shrink}>
                <Text variant="name">{author.handle}</Text>
                <Text variant="caption" tone="faint">
                  {formatDayAndTime(createdAt)}
                </Text>
              </View>
            </Author>
          </View>
          <LinkedText text={body} variant="reading" />
        </View>
        {answers.map((answer) => (
          <Answer key={answer.id} replyId={id} answer={answer} />
        ))}
      </ScrollView>
      {canAnswer ? (
        <AnswerBox reply={reply} />
      ) : (
        <Banner icon="public-off" message={t('federation.reply.notShared')} />
      )}
    </>
  );
}

/** What someone on another server wrote to the member's project. */
export function ReplyScreen({ route, navigation }: ScreenProps<'ProjectReply'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useQuery({
    queryKey: replyKey(id),
    queryFn: ({ signal }) => call(projectReplyRoutes.read, { params: { id }, signal }),
    meta: { saved: true },
  });
  const author = query.data?.author;
  const actions = author && (
    <IconButton
      icon="more-horiz"
      label={t('common.more')}
      onPress={() =>
        openMenu({
          title: author.handle,
          items: [
            ...safetyMenuItems({ targetType: 'reply', targetId: id }),
            blockPersonItem(author, () => navigation.goBack()),
          ],
        })
      }
    />
  );
  return (
    <Screen header={<Header title={t('federation.reply.title')} actions={actions} />}>
      <QueryView query={query}>{(reply) => <Exchange reply={reply} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { padding: space.gutter, gap: space.lg } });
