import {ScrollView} from 'react-native';

export default function DocumentViewer({imageUris, style}) {
  return (
    <ScrollView style={style} tabIndex={0}>
      {imageUris.map((uri, index) => (
        <img key={uri} className="document-page" src={uri} alt={`Page ${index + 1}`} />
      ))}
    </ScrollView>
  );
}
