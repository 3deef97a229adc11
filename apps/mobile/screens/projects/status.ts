import { t } from 'i18next';
import type { OwnProject } from '@investor-network/contract/projects';
import type { ColorName } from '@investor-network/design-tokens';
import type { IconName } from '@/components/Icon';
import { timeLeft } from './ProjectRow';

const LOOKS = {
  draft: { icon: 'edit-note', tone: 'supporting' },
  pending: { icon: 'schedule', tone: 'gold' },
  active: { icon: 'rocket-launch', tone: 'gold' },
  expired: { icon: 'history', tone: 'supporting' },
  removed: { icon: 'block', tone: 'danger' },
} satisfies Record<string, { icon: IconName; tone: ColorName }>;

/** Where a project stands for its owner: "Live · 12 days left". */
export function statusOf({
  state,
  paymentPending,
  expiresAt,
}: Pick<OwnProject, 'state' | 'paymentPending' | 'expiresAt'>) {
  const name: keyof typeof LOOKS =
    paymentPending && (state === 'draft' || state === 'expired') ? 'pending' : state;
  const label =
    t(`projects.status.${name}`) + (name === 'active' && expiresAt ? ` · ${timeLeft(expiresAt)}` : '');
  return { name, label, ...LOOKS[name] };
}
