import {useNavigation} from '@react-navigation/native';
import ArrowUpTrayIcon from 'react-native-heroicons/outline/ArrowUpTrayIcon';

import Button from '../../../components/buttons/Button';
import {isRefusal} from '../../../utils/errors';
import {formatCount} from '../../../utils/text';
import {countChanges} from './importReport';

/** The primary action of the current step. */
export default function ImportButton({fileImport, noun, isPicking, onPickFile, onEditColumns}) {
  const navigation = useNavigation();
  const {status, isBusy, report, error, importFile, refreshPreview} = fileImport;
  const pickProps = {icon: ArrowUpTrayIcon, isBusy: isPicking, onPress: onPickFile};

  function getRecoveryProps() {
    if (error.code === 'column_required') {
      return {label: 'Choose columns', onPress: onEditColumns};
    }
    if (error.code === 'date_order_required') {
      return {label: `Import ${noun}s`, disabled: true};
    }
    return isRefusal(error)
      ? {label: 'Choose another file', ...pickProps}
      : {label: 'Retry', onPress: () => refreshPreview()};
  }

  if (status === 'idle') {
    return <Button label="Choose a file" {...pickProps} />;
  }
  if (isBusy) {
    return <Button label={status === 'checking' ? 'Checking' : 'Saving'} isBusy />;
  }
  if (status === 'failed') {
    return <Button {...getRecoveryProps()} />;
  }
  if (status === 'imported') {
    return <Button label="Done" onPress={() => navigation.goBack()} />;
  }
  if (countChanges(report) === 0) {
    return <Button label="Choose another file" {...pickProps} />;
  }
  return (
    <Button label={`Import ${formatCount(countChanges(report), noun)}`} onPress={importFile} />
  );
}
