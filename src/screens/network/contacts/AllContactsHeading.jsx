import {useState} from 'react';
import {View} from 'react-native';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import TableCellsIcon from 'react-native-heroicons/outline/TableCellsIcon';
import {useDispatch} from 'react-redux';

import Section from '../../../components/layout/Section';
import ActionSheet from '../../../components/sheets/ActionSheet';
import Text from '../../../components/text/Text';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {shareServerFile} from '../../../services/api/transfers';
import {formatCount} from '../../../utils/text';

const EXPORT_FORMATS = [
  {
    label: 'vCard, for an address book',
    icon: IdentificationIcon,
    extension: 'vcf',
    mimeType: 'text/vcard',
  },
  {label: 'CSV, for a spreadsheet', icon: TableCellsIcon, extension: 'csv', mimeType: 'text/csv'},
];

/** The heading of the whole contact list, with its count and the Export action. */
export default function AllContactsHeading({count}) {
  const dispatch = useDispatch();
  const [isChoosingFormat, setIsChoosingFormat] = useState(false);
  const [exportContacts, isExporting] = useAsyncAction(({extension, mimeType}) =>
    dispatch(
      shareServerFile({
        url: `/connections.${extension}`,
        fileName: `contacts.${extension}`,
        mimeType,
      }),
    ),
  );

  return (
    <View>
      <Section
        title={formatCount(count, 'contact')}
        action={{
          label: 'Export',
          isBusy: isExporting,
          onPress: () => setIsChoosingFormat(true),
        }}
      />
      <ActionSheet
        isVisible={isChoosingFormat}
        title="Export all contacts"
        actions={EXPORT_FORMATS.map(({label, icon, ...format}) => ({
          label,
          icon,
          onPress: () => exportContacts(format),
        }))}
        onClose={() => setIsChoosingFormat(false)}>
        <Text color="textSecondary">The file includes your private notes and tags.</Text>
      </ActionSheet>
    </View>
  );
}
