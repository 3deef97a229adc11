import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { PAGE_RECEIVER } from '@investor-network/chat-engine/bridge';
import page from '@investor-network/chat-engine/engine.html';
import { reloadEnginePage } from './engine-link';
import { engineStatus } from './state';
import { usePageLink } from './use-page-link';

/** A secure origin that is never contacted. Every member's keys are stored under it, so it must never change. */
const BASE_URL = 'https://localhost/';

async function readPage() {
  const { localUri } = await Asset.fromModule(page).downloadAsync();
  return new File(localUri ?? '').text();
}

const fail = () => engineStatus.set('failed');

function HiddenWebView({ memberId, html }: { memberId: string; html: string }) {
  const view = useRef<WebView>(null);
  const post = useCallback(
    (text: string) => view.current?.injectJavaScript(`${PAGE_RECEIVER}(${JSON.stringify(text)});true`),
    [],
  );
  const receive = usePageLink(memberId, post);
  return (
    <View aria-hidden style={styles.hidden}>
      <WebView
        ref={view}
        testID="chat-engine"
        source={{ html, baseUrl: BASE_URL }}
        onShouldStartLoadWithRequest={({ url }) => url === BASE_URL || url === 'about:blank'}
        onMessage={({ nativeEvent }) => receive(nativeEvent.data)}
        onError={fail}
        // The system ends a web view's process when memory is short.
        onContentProcessDidTerminate={reloadEnginePage}
        onRenderProcessGone={reloadEnginePage}
      />
    </View>
  );
}

/** Hermes has no WebAssembly, so on phones the engine runs in a web view. */
export function EnginePage({ memberId }: { memberId: string }) {
  const [html, setHtml] = useState<string>();
  useEffect(() => void readPage().then(setHtml, fail), []);
  if (!html) return null;
  return <HiddenWebView memberId={memberId} html={html} />;
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
