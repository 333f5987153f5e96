import {useState} from 'react';

import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import {useDocumentPicker} from '../common/useDocumentPicker';
import ColumnMappingSheet from './ColumnMappingSheet';
import FileCard from './FileCard';
import ImportButton from './ImportButton';
import ImportIntroduction from './ImportIntroduction';
import ImportPreview from './ImportPreview';
import ImportProgress from './ImportProgress';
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
  const fileImport = useFileImport({url, cacheTag, noun});
  const {status, isBusy, report, layout, previewFile, refreshPreview} = fileImport;
  const [isMappingVisible, setIsMappingVisible] = useState(false);
  const [pickFile, isPicking] = useDocumentPicker({
    kind: documentKind,
    maxMegabytes: MAX_FILE_MEGABYTES,
    onPick: previewFile,
  });
  const hasUnsavedFile = status !== 'idle' && status !== 'imported';
  const editColumns = () => setIsMappingVisible(true);

  function applyColumnMapping(columnMapping) {
    setIsMappingVisible(false);
    refreshPreview({columnMapping: JSON.stringify(columnMapping)});
  }

  return (
    <Screen
      title={title}
      footer={
        <ImportButton
          fileImport={fileImport}
          noun={noun}
          isPicking={isPicking}
          onPickFile={pickFile}
          onEditColumns={editColumns}
        />
      }>
      {/* The key scrolls each step to the top, where its progress or error is. */}
      <ScrollContent key={status}>
        {status === 'idle' && (
          <ImportIntroduction maxMegabytes={MAX_FILE_MEGABYTES} {...introduction} />
        )}
        {hasUnsavedFile && <FileCard fileImport={fileImport} onPickFile={pickFile} />}
        {isBusy && <ImportProgress fileImport={fileImport} noun={noun} />}
        {hasUnsavedFile && !isBusy && (
          <ImportPreview fileImport={fileImport} onEditColumns={editColumns} />
        )}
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
