import {useNavigation} from '@react-navigation/native';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import Section from '../../components/layout/Section';
import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';
import DownloadDataRow from './DownloadDataRow';

export default function DataSection() {
  const navigation = useNavigation();

  return (
    <Section title="Your data">
      <RowGroup>
        <DownloadDataRow />
        <ListRow
          icon={TrashIcon}
          title="Delete account"
          tone="danger"
          chevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Section>
  );
}
