import {useSelector} from 'react-redux';

import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useServices} from '../../../services/ServicesContext';
import {selectCacheDirectory} from '../../../store/sessionSlice';
import {formatNumber} from '../../../utils/text';
import {getRowLabel, serializeRowErrors} from './importReport';

const MAX_VISIBLE_ERROR_COUNT = 20;
const FILE_NAME = 'rows-to-fix.csv';

/** @param {{report: import('../../../services/api/generated/schema').ImportReport}} props */
export default function RowErrorSection({report}) {
  const {fileSystem, share} = useServices();
  const cacheDirectory = useSelector(selectCacheDirectory);
  const hiddenCount = report.rowErrors.length - MAX_VISIBLE_ERROR_COUNT;

  const [shareErrors, isSharing] = useAsyncAction(async () => {
    const path = `${cacheDirectory}/exports/${FILE_NAME}`;
    const uri = await fileSystem.writeTextFile(path, serializeRowErrors(report));
    await share.shareFile({uri, mimeType: 'text/csv', fileName: FILE_NAME});
  });

  if (report.rowErrors.length === 0) {
    return null;
  }
  return (
    <Section
      title="Need a fix"
      action={{label: 'Download', isBusy: isSharing, onPress: shareErrors}}>
      <RowGroup>
        {report.rowErrors.slice(0, MAX_VISIBLE_ERROR_COUNT).map(({rowNumber, message}) => (
          <ListRow
            key={rowNumber}
            title={`${getRowLabel(report)} ${formatNumber(rowNumber)}`}
            subtitle={message}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title={`And ${formatNumber(hiddenCount)} more`}
            subtitle="Get the full list as a spreadsheet."
            onPress={shareErrors}
          />
        )}
      </RowGroup>
    </Section>
  );
}
