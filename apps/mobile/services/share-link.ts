import { Platform, Share } from 'react-native';

export async function shareLink(url: string, title: string) {
  // Android ignores `url`.
  await Share.share(Platform.OS === 'ios' ? { url, message: title } : { title, message: `${title}\n${url}` });
}
