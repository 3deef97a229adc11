import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { IMAGE_LIMITS, uploadRoutes } from '@investor-network/contract/uploads';
import { call } from './api';
import { ApiError } from './api-error';
import { formFile } from './form-file';

export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

type PickedImage = LocalImage & { mimeType: string };

const OPAQUE_TYPES = /^image\/(jpeg|hei[cf])$/;

async function saveAs(image: ImageRef, format: SaveFormat): Promise<PickedImage> {
  const { uri, width, height } = await image.saveAsync({ format, compress: 0.85 });
  return { uri, width, height, mimeType: `image/${format}` };
}

async function shrink({ uri, width, height, mimeType = '' }: ImagePickerAsset): Promise<PickedImage> {
  const { longestSide } = IMAGE_LIMITS;
  const image = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longestSide) {
    image.resize(width >= height ? { width: longestSide } : { height: longestSide });
  }
  const shrunk = await image.renderAsync();
  if (OPAQUE_TYPES.test(mimeType)) return saveAs(shrunk, SaveFormat.JPEG);
  // A JPEG turns transparent pixels black. Only the web can paint a ground, so a phone leaves that to the server.
  if (Platform.OS !== 'web') return saveAs(shrunk, SaveFormat.PNG);
  image.extent({ width: shrunk.width, height: shrunk.height, backgroundColor: 'white' });
  return saveAs(await image.renderAsync(), SaveFormat.JPEG);
}

/** Lets the member choose pictures, and returns them within the size limit. Empty when cancelled. */
export async function pickImages(limit: number): Promise<PickedImage[]> {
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

export async function uploadImage({ uri }: Pick<LocalImage, 'uri'>) {
  const body = new FormData();
  body.append('file', await formFile(uri));
  return call(uploadRoutes.upload, { body, timeout: 120_000 });
}
