import { useTranslation } from 'react-i18next';
import type { Likes } from '@investor-network/contract/feed';
import { IconButton } from '@/components/Button';
import type { IconProps } from '@/components/Icon';
import { toggleLiked, toggleSaved } from './reactions';

type Size = IconProps['size'];

/** `large` is for a header. */
export function SaveButton({ item, size = 'medium' }: { item: { id: string; saved: boolean }; size?: Size }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={item.saved ? 'bookmark' : 'bookmark-border'}
      size={size}
      tone={item.saved || size === 'large' ? 'main' : 'faint'}
      label={t(item.saved ? 'feed.row.unsave' : 'common.save')}
      onPress={() => toggleSaved(item)}
    />
  );
}

export function LikeButton({ item }: { item: Likes & { id: string } }) {
  const { t } = useTranslation();
  const count = item.likeCount;
  return (
    <IconButton
      icon={item.liked ? 'favorite' : 'favorite-border'}
      size="medium"
      tone={item.liked ? 'danger' : 'faint'}
      count={count}
      label={t(item.liked ? 'feed.row.unlike' : 'feed.row.like', { count })}
      onPress={() => toggleLiked(item)}
    />
  );
}
