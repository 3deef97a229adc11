import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { postRoutes, type NewPost, type Post, type SuggestedTags } from '@investor-network/contract/posts';
import { FEED_KEY } from '@/screens/feed/keys';
import { call } from '@/services/api';
import { ApiError, hasStatus } from '@/services/api-error';
import { pickImages, uploadImage } from '@/services/images';
import { queryClient, refreshQueries } from '@/services/query-client';
import { POST_LISTS_KEY, postKey } from '../queries';
import type { ChangeDraft } from '@/hooks/use-sendable-draft';
import { dropImage, keepImage, keptImageUri } from '@/services/kept-images';

export interface DraftImage {
  /** Its name on this device. */
  key: string;
  width: number;
  height: number;
  /** Set once the server has it, so that a retry does not send it again. */
  uploadId?: string;
}

export interface PostDraft {
  body: string;
  images: DraftImage[];
  /** The member's own choices. A facet that is left out follows the suggestion; null is a choice of none. */
  tags: Partial<SuggestedTags>;
  /** The server's latest suggestion, kept so that the draft has its tags offline too. */
  suggested?: SuggestedTags;
  federate: boolean;
}

export type About = Pick<NewPost, 'newsId' | 'projectId'>;

export const BLANK_POST: PostDraft = { body: '', images: [], tags: {}, federate: false };

export const isEmptyPost = ({ body, images }: PostDraft) => body.trim() === '' && images.length === 0;

export async function chooseImages(limit: number): Promise<DraftImage[]> {
  return Promise.all(
    (await pickImages(limit)).map(async ({ uri, width, height }) => {
      const key = randomUUID();
      await keepImage(key, uri);
      return { key, width, height };
    }),
  );
}

export const dropImages = (images: DraftImage[]) =>
  void Promise.allSettled(images.map(({ key }) => dropImage(key)));

async function uploadIdOf(image: DraftImage, change: ChangeDraft<PostDraft>) {
  if (image.uploadId) return image.uploadId;
  const uri = await keptImageUri(image.key);
  if (!uri)
    throw new ApiError({ statusCode: 400, code: 'image_lost', message: t('posts.composer.imageLost') });
  const { id: uploadId } = await uploadImage({ ...image, uri });
  change(({ images }) => ({
    images: images.map((one) => (one.key === image.key ? { ...one, uploadId } : one)),
  }));
  return uploadId;
}

export async function sendPost(
  { clientId, body, federate, images, tags }: PostDraft & { clientId: string },
  about: About,
  change: ChangeDraft<PostDraft>,
): Promise<Post> {
  const imageIds: string[] = [];
  for (const image of images) imageIds.push(await uploadIdOf(image, change));
  try {
    const post = await call(postRoutes.create, {
      body: { clientId, body, federate, ...tags, ...about, imageIds },
    });
    dropImages(images);
    queryClient.setQueryData(postKey(post.id), post);
    for (const queryKey of [FEED_KEY, POST_LISTS_KEY]) void refreshQueries(queryKey);
    return post;
  } catch (error) {
    // After a refusal, the uploads may have expired or belong to an earlier version.
    if (hasStatus(error, 400) || hasStatus(error, 409))
      change({ images: images.map((image) => ({ ...image, uploadId: undefined })) });
    throw error;
  }
}
