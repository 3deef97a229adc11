import { t } from 'i18next';
import { DAILY_REQUESTS, type AssistantStatus, type Quota } from '@investor-network/contract/assistant';
import { Banner } from '@/components/Banner';
import { confirm } from '@/components/prompts';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { openPath } from '@/navigation/open';
import { formatDayAndTime } from '@/services/dates';

const canGetMore = ({ limit }: Quota) => limit < DAILY_REQUESTS.premium;
const openPaywall = () => openPath('/premium');

const spentMessage = (quota: Quota) =>
  t(canGetMore(quota) ? 'assistant.quota.upsell' : 'assistant.quota.resets', {
    time: formatDayAndTime(quota.resetsAt),
  });

/** In place of sending, when no request is left. */
export function explainSpentQuota(quota: Quota) {
  if (!canGetMore(quota)) return toast.info(spentMessage(quota));
  confirm({
    title: t('assistant.quota.spentTitle'),
    message: spentMessage(quota),
    confirmLabel: t('assistant.quota.goPremium'),
    cancelLabel: t('assistant.quota.notNow'),
    onConfirm: openPaywall,
  });
}

/** How many requests are left, or why none can be made. */
export function QuotaNotice({ status }: { status: AssistantStatus | undefined }) {
  if (!status) return null;
  const { isAvailable, remaining, limit } = status;
  const upsell = { label: t('assistant.quota.goPremium'), onPress: openPaywall };
  return (
    <>
      {!isAvailable && <Banner inset message={t('assistant.notSetUp')} />}
      {isAvailable && remaining === 0 && (
        <Banner inset message={spentMessage(status)} action={canGetMore(status) ? upsell : undefined} />
      )}
      <Text variant="caption" tone="faint" centered>
        {t('assistant.quota.left', { remaining, limit })}
      </Text>
    </>
  );
}
