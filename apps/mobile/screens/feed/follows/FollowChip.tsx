import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { toast } from '@/components/toast';
import { openFollow } from './FollowForm';
import { follow, useFollows } from './queries';

interface FollowChipProps {
  company: { name: string; key?: string };
  /** Leaves the name to screen readers, where it stands beside the chip. */
  isShort?: boolean;
}

/** Follows a company in one tap. Once it is followed, opens its spellings and alert. */
export function FollowChip({ company: { name, key }, isShort }: FollowChipProps) {
  const { t } = useTranslation();
  const stored = useFollows().data?.find((other) => (key ? other.keys.includes(key) : other.name === name));
  const { mutate, isPending } = useMutation({
    mutationFn: () => follow({ name }),
    onSuccess: () => toast.success(t('feed.follows.followed', { name })),
    onError: toast.error,
  });
  const label = t(stored ? 'feed.follows.following' : 'feed.follows.followNamed', { name });
  return (
    <Chip
      role="button"
      icon={stored ? 'check' : 'add'}
      selected={Boolean(stored)}
      disabled={isPending}
      label={isShort ? t(stored ? 'feed.pages.following' : 'feed.follows.follow') : label}
      aria-label={label}
      onPress={() => (stored ? openFollow(stored) : mutate())}
    />
  );
}
