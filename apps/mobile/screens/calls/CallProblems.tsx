import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/states';
import { openPath } from '@/navigation/open';
import { ApiError, messageOf } from '@/services/api-error';
import { CaptureError } from '@/services/calls/capture';

// A page cannot open its browser's settings, so there it says where they are.
const CAN_OPEN_SETTINGS = Platform.OS !== 'web';

function explain({ source, reason }: CaptureError) {
  const cause = t(`calls.${source === 'camera' ? 'cameraProblem' : 'microphone'}.${reason}`);
  if (reason !== 'denied') return { message: cause };
  return {
    message: `${cause} ${t(CAN_OPEN_SETTINGS ? 'calls.allowOnPhone' : 'calls.allowInBrowser')}`,
    action: CAN_OPEN_SETTINGS
      ? { label: t('calls.openSettings'), onPress: () => Linking.openSettings() }
      : undefined,
  };
}

export function CallFailure({ problem, onRetry }: { problem: unknown; onRetry: () => void }) {
  const isMicrophone = problem instanceof CaptureError;
  const { message, action } = isMicrophone ? explain(problem) : { message: messageOf(problem), action: null };
  return (
    <EmptyState
      icon={isMicrophone ? 'mic-off' : 'phone-disabled'}
      tone="danger"
      title={t(isMicrophone ? `calls.microphone.${problem.reason}Title` : 'calls.failed')}
      message={message}
    >
      {problem instanceof ApiError && problem.code === 'needs-recovery' && (
        <Button compact label={t('chats.keys.recover')} onPress={() => openPath('/settings/chat/recovery')} />
      )}
      {action && <Button compact {...action} />}
      <Button compact kind="outline" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** The call goes on without the camera. */
export function CameraProblem({ problem }: { problem: unknown }) {
  return problem instanceof CaptureError && <Banner icon="videocam-off" {...explain(problem)} />;
}
