import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/Header';
import { Screen, ScrollBody } from '@/components/Screen';
import { QueryView } from '@/components/states';
import type { ScreenProps } from '@/navigation/routes';
import { projectQuery } from '@/screens/projects/queries';
import { PendingExchange } from './Messages';
import { PromptBox } from './PromptBox';
import { threadQuery } from './queries';
import { Starters } from './Starters';
import { Transcript } from './Transcript';
import { usePrompt, type AttachedProject } from './use-prompt';

interface ConversationProps {
  threadId?: string;
  project: AttachedProject | null;
  onStarted?: (threadId: string) => void;
}

function Conversation({ threadId, project, onStarted }: ConversationProps) {
  const prompt = usePrompt(threadId, project, onStarted);
  const { pending } = prompt;
  const opening = pending ? (
    <ScrollBody>
      <PendingExchange prompt={pending} />
    </ScrollBody>
  ) : (
    <Starters prompt={prompt} />
  );
  return (
    <>
      {threadId ? <Transcript threadId={threadId} pending={pending} /> : opening}
      <PromptBox prompt={prompt} />
    </>
  );
}

function Continued({ id }: { id: string }) {
  return (
    <QueryView query={useQuery(threadQuery(id))}>
      {({ project }) => <Conversation threadId={id} project={project} />}
    </QueryView>
  );
}

function AboutProject({ id, onStarted }: { id: string } & Pick<ConversationProps, 'onStarted'>) {
  return (
    <QueryView query={useQuery(projectQuery(id))}>
      {({ title }) => <Conversation project={{ id, title }} onStarted={onStarted} />}
    </QueryView>
  );
}

export function ConversationScreen({ route: { params }, navigation }: ScreenProps<'AssistantConversation'>) {
  const { t } = useTranslation();
  const { id, projectId } = params;
  const onStarted = (threadId: string) => navigation.setParams({ id: threadId, projectId: undefined });
  const fresh = projectId ? (
    <AboutProject key={projectId} id={projectId} onStarted={onStarted} />
  ) : (
    <Conversation project={null} onStarted={onStarted} />
  );
  return (
    <Screen header={<Header title={t('assistant.title')} />}>
      {id === 'new' ? fresh : <Continued key={id} id={id} />}
    </Screen>
  );
}
