import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { Envelope } from '../../editing/channel';
import type { EditorSurfaceProps } from '../ports/editorSurface';
import { EDITOR_PAGE, installEditorPage } from './editorFiles';
import { WEB_FOLDER } from './webFolder';

const source = { uri: encodeURI(`file://${EDITOR_PAGE}`) };
// An address outside this list would be opened in the system's browser without asking us.
const EVERY_ORIGIN = ['*'];
// Android takes only a list, and iOS warns whenever it is given a new one.
const NO_DETECTORS = ['none' as const];

// iOS may report a path under /var by its real place, /private/var.
const isEditorPage = ({ url }: { url: string }) =>
  url === source.uri || url === source.uri.replace('///', '///private/');

export default function EditorSurface({
  ref,
  label,
  onMessage,
  onDied,
}: EditorSurfaceProps) {
  const webView = useRef<WebView>(null);
  const [starts, setStarts] = useState(0);
  const [failure, setFailure] = useState<Error>();

  useImperativeHandle(
    ref,
    () => ({
      send: envelope => webView.current?.postMessage(JSON.stringify(envelope)),
      focus: () => webView.current?.requestFocus(),
    }),
    [],
  );

  useEffect(() => {
    installEditorPage().then(() => setStarts(1), setFailure);
  }, []);

  // On Android a WebView whose renderer has gone can't be used again.
  const restart = () => {
    onDied();
    setStarts(count => count + 1);
  };

  if (failure) throw failure;
  if (starts === 0) return null;
  return (
    <WebView
      key={starts}
      ref={webView}
      accessibilityLabel={label}
      source={source}
      style={styles.page}
      onMessage={event =>
        onMessage(JSON.parse(event.nativeEvent.data) as Envelope)
      }
      onRenderProcessGone={restart}
      onContentProcessDidTerminate={restart}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isEditorPage}
      allowFileAccess
      allowingReadAccessToURL={encodeURI(`file://${WEB_FOLDER}`)}
      allowsLinkPreview={false}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      dataDetectorTypes={NO_DETECTORS}
      keyboardDisplayRequiresUserAction={false}
      hideKeyboardAccessoryView
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      // The page scrolls inside itself, and is told the system's font scale.
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: 'transparent' },
});
