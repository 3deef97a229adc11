import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { t } from 'i18next';
import { IMAGE_LIMITS, type UploadedImage } from '@investor-network/contract/uploads';
import { api } from './api';
import { ApiError } from './api-error';
import { formFile } from './form-file';

export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

async function shrink({ uri, width, height }: LocalImage): Promise<LocalImage> {
  const { longestSide } = IMAGE_LIMITS;
  const image = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longestSide) {
    image.resize(width >= height ? { width: longestSide } : { height: longestSide });
  }
  return (await image.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
}

/** Lets the member choose pictures, and returns them as JPEGs within the size limit. Empty when cancelled. */
export async function pickImages(limit: number): Promise<LocalImage[]> {
  try {
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    // The web's picker ignores the limit.
    return await Promise.all((assets ?? []).slice(0, limit).map(shrink));
  } catch {
    throw new ApiError({ statusCode: 400, code: 'unreadable_image', message: t('common.unreadableImage') });
  }
}

export async function uploadImage({ uri }: LocalImage) {
  const body = new FormData();
  body.append('file', await formFile(uri));
  const headers = { 'Content-Type': 'multipart/form-data' };
  return api.post<UploadedImage>('/uploads', body, { headers, timeout: 120_000 });
}
