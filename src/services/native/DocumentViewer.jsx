import {useEffect, useReducer, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {WebView} from 'react-native-webview';

import {useTheme} from '../../ThemeContext';
import {convertPathToUri, ROOT_DIRECTORY} from './filePaths';
import {fileSystem} from './fileSystem';

const PAGES_HTML_PATH = 'viewer/pages.html';

// iOS renders the parts of an Office file from `x-apple-ql-id` URLs. Other links open in the browser.
const ALLOWED_ORIGINS = ['file://*', 'x-apple-ql-id*'];

export function canDisplayOfficeFiles() {
  return Platform.OS === 'ios';
}

function renderPagesHtml(imageUris) {
  const images = imageUris.map(
    (uri, index) => `<img src="${uri}" alt="Page ${index + 1}" loading="lazy">`,
  );
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5">
<style>
  body { margin: 0; }
  img { display: block; width: 100%; aspect-ratio: auto 16 / 9; margin-bottom: 8px; }
</style>
${images.join('\n')}`;
}

function FileViewer({uri}) {
  const {colors} = useTheme();
  const [reloadCount, reloadFile] = useReducer(count => count + 1, 0);
  return (
    <WebView
      // The system can end the WebView's process to free memory, which leaves the view blank.
      key={reloadCount}
      onContentProcessDidTerminate={reloadFile}
      onRenderProcessGone={reloadFile}
      source={{uri}}
      originWhitelist={ALLOWED_ORIGINS}
      allowFileAccess
      allowingReadAccessToURL={convertPathToUri(ROOT_DIRECTORY)}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      style={{backgroundColor: colors.background}}
    />
  );
}

// WKWebView denies an HTML string access to local images, so the HTML is loaded from a file.
function PagesViewer({html}) {
  const [htmlUri, setHtmlUri] = useState(null);

  useEffect(() => {
    fileSystem.writeTextFile(PAGES_HTML_PATH, html).then(setHtmlUri);
  }, [html]);

  return htmlUri && <FileViewer uri={htmlUri} />;
}

/** @param {import('../types').DocumentViewerProps} props */
export default function DocumentViewer({imageUris = [], fileUri, style}) {
  const html = renderPagesHtml(imageUris);
  return (
    <View style={[styles.viewer, style]}>
      {fileUri ? <FileViewer uri={fileUri} /> : <PagesViewer key={html} html={html} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1},
});
