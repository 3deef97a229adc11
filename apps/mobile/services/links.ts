import { openURL } from 'expo-linking';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { WEB_APP_PATH } from '@investor-network/contract/product';
import { toast } from '@/components/toast';
import { serverUrl } from './http';
import { shareLink } from './share-link';

/** Offers a screen's link, such as `/posts/<id>`, or a full address. The web copies it. */
export function share(pathOrUrl: string, title: string) {
  const url = pathOrUrl.startsWith('/') ? serverUrl(WEB_APP_PATH + pathOrUrl) : pathOrUrl;
  shareLink(url, title).catch(toast.error);
}

/** Opens a web page outside the app. Links come from other people, so no other scheme is followed. */
export function openExternalLink(url: string) {
  const refuse = () => toast.error(t('common.cannotOpenLink'));
  if (!/^https?:\/\//i.test(url)) refuse();
  // On the web, expo-linking would replace the app's own page.
  else if (Platform.OS === 'web') window.open(url, '_blank', 'noopener,noreferrer');
  else openURL(url).catch(refuse);
}
