import {Image, View} from 'react-native';

export default function TestDocumentViewer({imageUris = [], fileUri}) {
  return (
    <View testID="document-viewer" fileUri={fileUri}>
      {imageUris.map((uri, index) => (
        <Image key={uri} source={{uri}} accessibilityLabel={`Page ${index + 1}`} />
      ))}
    </View>
  );
}
