import {useNavigation} from '@react-navigation/native';
import DocumentIcon from 'react-native-heroicons/outline/DocumentIcon';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';
import PresentationChartBarIcon from 'react-native-heroicons/outline/PresentationChartBarIcon';

import {formatCount, formatFileSize, joinWithDot} from '../../utils/text';
import ListRow from './ListRow';

const ICONS_BY_EXTENSION = {pdf: PresentationChartBarIcon, jpg: PhotoIcon};

/** Also names the session, if `presentation` has a `sessionTitle` that differs from its own title. */
export default function PresentationRow({eventId, presentation, accessory}) {
  const navigation = useNavigation();
  const {id, title, sessionTitle, fileExtension, pageCount, downloadSizeBytes} = presentation;
  const fileDetails = joinWithDot(
    fileExtension.toUpperCase(),
    pageCount > 1 && formatCount(pageCount, 'page'),
    formatFileSize(downloadSizeBytes),
  );
  const namesSession = sessionTitle && sessionTitle !== title;

  return (
    <ListRow
      icon={ICONS_BY_EXTENSION[fileExtension] ?? DocumentIcon}
      title={title}
      subtitle={namesSession ? `${sessionTitle}\n${fileDetails}` : fileDetails}
      accessory={accessory}
      onPress={() => navigation.navigate('PresentationViewer', {eventId, presentationId: id})}
    />
  );
}
