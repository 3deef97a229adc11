import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newPostSchema, POST_LIMITS, type Post, type SuggestedTags } from '@investor-network/contract/posts';
import { toast } from '@/components/toast';
import { useSendableDraft } from '@/hooks/use-sendable-draft';
import {
  BLANK_POST,
  chooseImages,
  dropImages,
  isEmptyPost,
  sendPost,
  type About,
  type DraftImage,
  type PostDraft,
} from './post-draft';
import { ownTags } from './post-tags';
import { useSubject } from './use-subject';
import { useTagSuggestions } from './use-tag-suggestions';

/** A new post, each discussed story and each project has a draft of its own. */
export const draftNameOf = ({ newsId, projectId }: About) => `post ${newsId ?? projectId ?? 'new'}`;

export function useComposer(about: About, onPosted: (post: Post) => void) {
  const { t } = useTranslation();
  const { isLoaded, draft, change, clear, sending } = useSendableDraft<PostDraft, Post>({
    name: draftNameOf(about),
    blank: BLANK_POST,
    isEmpty: isEmptyPost,
    deliver: (ready, changeDraft) => sendPost(ready, about, changeDraft),
  });
  const subject = useSubject(about);
  const inherited = subject.data?.tags;
  useTagSuggestions(draft.body, (suggested) => change({ suggested }));
  const suggested = draft.body.trim() === '' ? undefined : draft.suggested;
  const tags = ownTags({ ...suggested, ...draft.tags }, inherited);

  const [hasTried, setHasTried] = useState(false);
  const problems = {
    body: newPostSchema.shape.body.safeParse(draft.body).error?.issues[0]?.message,
    industry: tags.industry || inherited?.industries.length ? undefined : t('posts.composer.chooseIndustry'),
  };

  const room = POST_LIMITS.images - draft.images.length;
  const picking = useMutation({
    mutationFn: () => chooseImages(room),
    onSuccess: (added) =>
      change(({ images }) => ({ images: [...images, ...added].slice(0, POST_LIMITS.images) })),
    onError: (error) => toast.error(error),
  });

  return {
    isLoaded,
    draft,
    change,
    subject,
    tags,
    hasSuggestion: Object.entries(tags).some(([facet, id]) => id && !(facet in draft.tags)),
    problems: hasTried ? problems : undefined,
    isSending: sending.isPending,
    sendError: sending.error,
    isPicking: picking.isPending,
    canAddImages: room > 0 && !picking.isPending,
    addImages: () => picking.mutate(),
    chooseTags: (choice: Partial<SuggestedTags>) => change({ tags: { ...draft.tags, ...choice } }),
    removeImage: (image: DraftImage) => {
      change({ images: draft.images.filter(({ key }) => key !== image.key) });
      dropImages([image]);
    },
    discard() {
      dropImages(draft.images);
      clear();
      sending.reset();
      setHasTried(false);
    },
    /** False if something must be put right first. */
    send(): boolean {
      setHasTried(true);
      if (problems.body || problems.industry) return false;
      // The suggestions become choices, so that a retry sends the very same post.
      sending.mutate({ tags }, { onSuccess: onPosted });
      return true;
    },
  };
}
