import Banner from '../../../components/feedback/Banner';
import ListSkeleton from '../../../components/skeletons/ListSkeleton';
import {getErrorMessage} from '../../../utils/errors';
import ColumnSection from './ColumnSection';
import DateOrderSection from './DateOrderSection';
import FileCard from './FileCard';
import {countChanges} from './importReport';
import RowErrorSection from './RowErrorSection';

export default function ImportPreview({fileImport, onPickFile, onEditColumns}) {
  const {status, options, report, error, layout, refreshPreview} = fileImport;
  const isImporting = status === 'importing';
  const needsDateOrder = error?.code === 'date_order_required';
  const isUpToDate = report?.unchangedCount > 0 && countChanges(report) === 0;

  return (
    <>
      <FileCard fileImport={fileImport} onPickFile={onPickFile} />
      {error && !needsDateOrder && <Banner tone="danger" message={getErrorMessage(error)} />}
      {(needsDateOrder || (status === 'previewed' && options.dateOrder)) && (
        <DateOrderSection
          question={error?.message}
          value={options.dateOrder}
          onChange={dateOrder => refreshPreview({dateOrder})}
        />
      )}
      {status === 'checking' && <ListSkeleton isInline rowCount={3} />}
      {isUpToDate && (
        <Banner tone="success" title="Already up to date." message="This file has nothing new." />
      )}
      {report?.notes.length > 0 && <Banner message={report.notes.join('\n')} />}
      {layout && <ColumnSection layout={layout} disabled={isImporting} onEdit={onEditColumns} />}
      {report && <RowErrorSection report={report} />}
    </>
  );
}
