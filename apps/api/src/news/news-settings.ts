import { z } from 'zod';
import { onOffSetting, wholeNumberSetting } from '../common/settings';

export const newsSettings = z.object({
  NEWS_POLLING: onOffSetting,
  NEWS_DEFAULT_SOURCES: onOffSetting,
  NEWS_CONTACT: z.email('must be a mail address').optional(),
  NEWS_POLL_MINUTES: wholeNumberSetting(1, 1440).default(15),
  NEWS_TIMEOUT_SECONDS: wholeNumberSetting(1, 50).default(20),
  NEWS_KEEP_DAYS: wholeNumberSetting(3, 36_500).default(365),
});
