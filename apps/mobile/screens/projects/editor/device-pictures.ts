import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { keyedUploadPath } from '@investor-network/contract/uploads';
import { dropImage, keepImage, keptImageUri } from '@/services/kept-images';
import { ApiError } from '@/services/api-error';
import { serverUrl } from '@/services/http';
import { pickImages, uploadImage } from '@/services/images';
import type { ProjectForm } from './project-form';

// A picture that was chosen and not yet uploaded stays on the device, and has an id of this form in the draft.
const PREFIX = 'device-';

const isOnDevice = (id: string) => id.startsWith(PREFIX);

export const devicePicturesIn = ({ logoId, imageIds }: ProjectForm) =>
  [logoId ?? '', ...imageIds].filter(isOnDevice);

export async function choosePictures(limit: number): Promise<string[]> {
  return Promise.all(
    (await pickImages(limit)).map(async ({ uri }) => {
      const id = PREFIX + randomUUID();
      await keepImage(id, uri);
      return id;
    }),
  );
}

export const pictureUri = async (id: string, pictureKey?: string) =>
  isOnDevice(id) ? keptImageUri(id) : serverUrl(keyedUploadPath(id, pictureKey));

/** Gives the upload's id. */
export async function uploadPicture(id: string): Promise<string> {
  const uri = await keptImageUri(id);
  if (!uri)
    throw new ApiError({ statusCode: 400, code: 'image_lost', message: t('posts.composer.imageLost') });
  return (await uploadImage({ uri })).id;
}

export const withPictureReplaced = (form: ProjectForm, id: string, uploadId: string): ProjectForm => ({
  ...form,
  logoId: form.logoId === id ? uploadId : form.logoId,
  imageIds: form.imageIds.map((other) => (other === id ? uploadId : other)),
});

export function dropPicturesLeftOut(before: ProjectForm | undefined, after: ProjectForm | undefined) {
  const kept = after ? devicePicturesIn(after) : [];
  const dropped = (before ? devicePicturesIn(before) : []).filter((id) => !kept.includes(id));
  return Promise.allSettled(dropped.map(dropImage));
}
