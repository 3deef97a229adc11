import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { t } from 'i18next';
import type { FileDetails } from '@investor-network/chat-engine/types';
import { CHAT_LIMITS } from '@investor-network/contract/chat';
import { IMAGE_LIMITS } from '@investor-network/contract/uploads';
import { openMenu } from '@/components/prompts';
import { toast } from '@/components/toast';
import { refusalError } from '@/services/chat/engine-link';
import { formatSize } from '@/services/file-size';
import { pickImages } from '@/services/images';

const PHOTOS_AT_ONCE = 5;

/** Behind a picture, so that dark lines on a transparent ground show. */
export const PICTURE_GROUND = 'white';

export type PickedFile = FileDetails & { uri: string };

function withinLimit(size: number | undefined, file: PickedFile) {
  if ((size ?? 0) > CHAT_LIMITS.attachmentBytes) throw refusalError('file-too-large');
  return file;
}

async function pickPhotos(): Promise<PickedFile[]> {
  const photos = await pickImages(PHOTOS_AT_ONCE);
  return photos.map(({ uri, width, height, mimeType }) => {
    const name = t('chats.files.photoName', { extension: mimeType === 'image/png' ? 'png' : 'jpg' });
    return { uri, width, height, name, mimeType };
  });
}

async function pickVideo() {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['videos'] });
  return (assets ?? []).map(({ uri, width, height, fileName, fileSize, mimeType = 'video/mp4' }) =>
    withinLimit(fileSize, { uri, width, height, mimeType, name: fileName ?? t('chats.files.video') }),
  );
}

async function pickDocument() {
  const { assets } = await getDocumentAsync({ base64: false });
  return (assets ?? []).map(({ uri, name, size, mimeType }) =>
    withinLimit(size, { uri, name, mimeType: mimeType || 'application/octet-stream' }),
  );
}

export function chooseFiles(onPicked: (files: PickedFile[]) => void) {
  const using = (pick: () => Promise<PickedFile[]>) => () => pick().then(onPicked, toast.error);
  const hint = t('chats.files.limit', { size: formatSize(CHAT_LIMITS.attachmentBytes) });
  const photosHint = t('chats.files.photosHint', {
    count: PHOTOS_AT_ONCE,
    pixels: IMAGE_LIMITS.longestSide.toLocaleString('en'),
  });
  openMenu({
    title: t('chats.files.attach'),
    items: [
      { label: t('chats.files.photos'), hint: photosHint, icon: 'image', onPress: using(pickPhotos) },
      { label: t('chats.files.video'), hint, icon: 'movie', onPress: using(pickVideo) },
      { label: t('chats.files.file'), hint, icon: 'description', onPress: using(pickDocument) },
    ],
  });
}
