import Banner from '../../../components/feedback/Banner';
import {getErrorMessage} from '../../../utils/errors';
import ColumnSection from './ColumnSection';
import DateOrderSection from './DateOrderSection';
import {countChanges} from './importReport';
import RowErrorSection from './RowErrorSection';

export default function ImportPreview({fileImport, onEditColumns}) {
  const {status, options, report, error, layout, refreshPreview} = fileImport;
  const needsDateOrder = error?.code === 'date_order_required';
  const isUpToDate = report?.unchangedCount > 0 && countChanges(report) === 0;

  return (
    <>
      {error && !needsDateOrder && <Banner tone="danger" message={getErrorMessage(error)} />}
      {(needsDateOrder || (status === 'previewed' && options.dateOrder)) && (
        <DateOrderSection
          question={error?.message}
          value={options.dateOrder}
          onChange={dateOrder => refreshPreview({dateOrder})}
        />
      )}
      {isUpToDate && (
        <Banner tone="success" title="Already up to date." message="This file has nothing new." />
      )}
      {report?.notes.length > 0 && <Banner message={report.notes.join('\n')} />}
      {layout && <ColumnSection layout={layout} onEdit={onEditColumns} />}
      {report && <RowErrorSection report={report} />}
    </>
  );
}
