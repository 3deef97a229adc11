import { CHANNELS } from '@investor-network/contract/notice-settings';
import { SwitchRow } from '@/components/rows';
import { useNoticeSettings } from './use-notice-settings';

/** One line of the notice settings as a single switch, for the screen that it concerns. It saves at once. */
export function NoticeSwitch({ topic, ...wording }: { topic: 'fit'; label: string; hint?: string }) {
  const { query, isOn, change } = useNoticeSettings();
  return (
    <SwitchRow
      {...wording}
      disabled={!query.data}
      value={CHANNELS.some((channel) => isOn(topic, channel))}
      onChange={(on) => change({ [topic]: { app: on, push: on, mail: false } })}
    />
  );
}
