import {useState} from 'react';

import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import {useDocumentPicker} from '../common/useDocumentPicker';
import ColumnMappingSheet from './ColumnMappingSheet';
import ImportButton from './ImportButton';
import ImportIntroduction from './ImportIntroduction';
import ImportPreview from './ImportPreview';
import ImportResult from './ImportResult';
import {useFileImport} from './useFileImport';

const MAX_FILE_MEGABYTES = 50;

/** The steps of both imports. `noun` names one imported row, such as "member". */
export default function ImportScreen({
  title,
  noun,
  url,
  cacheTag,
  documentKind,
  introduction,
  resultMessage,
}) {
  const fileImport = useFileImport({url, cacheTag});
  const {status, report, layout, previewFile, refreshPreview} = fileImport;
  const [isMappingVisible, setIsMappingVisible] = useState(false);
  const [pickFile, isPicking] = useDocumentPicker({
    kind: documentKind,
    maxMegabytes: MAX_FILE_MEGABYTES,
    onPick: previewFile,
  });
  const stepProps = {
    fileImport,
    onPickFile: pickFile,
    onEditColumns: () => setIsMappingVisible(true),
  };

  function applyColumnMapping(columnMapping) {
    setIsMappingVisible(false);
    refreshPreview({columnMapping: JSON.stringify(columnMapping)});
  }

  return (
    <Screen
      title={title}
      footer={<ImportButton noun={noun} isPicking={isPicking} {...stepProps} />}>
      {/* The key scrolls each step to the top, where its progress or error is. */}
      <ScrollContent key={status}>
        {status === 'idle' && (
          <ImportIntroduction maxMegabytes={MAX_FILE_MEGABYTES} {...introduction} />
        )}
        {status !== 'idle' && status !== 'imported' && <ImportPreview {...stepProps} />}
        {status === 'imported' && (
          <ImportResult report={report} noun={noun} message={resultMessage} />
        )}
      </ScrollContent>
      <ColumnMappingSheet
        isVisible={isMappingVisible}
        layout={layout}
        onApply={applyColumnMapping}
        onClose={() => setIsMappingVisible(false)}
      />
    </Screen>
  );
}
