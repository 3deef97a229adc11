import {
  noticeSettingsRoutes,
  type Channel,
  type NoticeChange,
  type NoticeTopic,
} from '@investor-network/contract/notice-settings';
import { call } from '@/services/api';
import { useSetting } from './use-setting';

export function useNoticeSettings() {
  const { query, pending, change } = useSetting(
    'notice-settings',
    (signal) => call(noticeSettingsRoutes.read, { signal }),
    (body: NoticeChange) => call(noticeSettingsRoutes.change, { body }),
  );
  const isOn = (topic: NoticeTopic, channel: Channel) =>
    pending.reduce((before, next) => next[topic]?.[channel] ?? before, query.data?.[topic][channel] ?? false);
  return { query, isOn, change };
}
