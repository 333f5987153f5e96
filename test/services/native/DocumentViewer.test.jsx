import './mockNativeLibraries';

import {readFile} from '@dr.pogodin/react-native-fs';
import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';

import DocumentViewer from '../../../src/services/native/DocumentViewer';
import {convertUriToPath} from '../../../src/services/native/filePaths';
import {fileSystem} from '../../../src/services/native/fileSystem';

function findWebViewProps() {
  return waitFor(() => screen.UNSAFE_getByType('WebView').props);
}

test('page images are loaded in order through an HTML file', async () => {
  render(<DocumentViewer imageUris={['file:///1.jpg', 'file:///2.jpg']} />);

  const {source} = await findWebViewProps();

  expect(await readFile(convertUriToPath(source.uri), 'utf8')).toMatch(/1\.jpg.*2\.jpg/s);
});

test('the WebView has read access to the cached files', async () => {
  const imageUri = await fileSystem.writeTextFile('slides/1.jpg', '');
  render(<DocumentViewer imageUris={[imageUri]} />);

  const {allowingReadAccessToURL} = await findWebViewProps();

  expect(imageUri).toContain(allowingReadAccessToURL);
});

test('an Office file is loaded directly', async () => {
  render(<DocumentViewer fileUri="file:///slides.pptx" />);

  const {source} = await findWebViewProps();

  expect(source).toEqual({uri: 'file:///slides.pptx'});
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'the WebView is replaced after %s',
  eventName => {
    render(<DocumentViewer fileUri="file:///slides.pptx" />);
    const webView = screen.UNSAFE_getByType('WebView');

    fireEvent(webView, eventName);

    expect(webView).not.toBeOnTheScreen();
  },
);
