import {formatCount} from '../../../utils/text';

/** @typedef {import('../../../services/api/generated/schema').ImportReport} ImportReport */

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';

/** @param {ImportReport} report */
export function countChanges(report) {
  return report.createdCount + report.updatedCount;
}

/** @param {ImportReport} report */
export function formatRowCount(report) {
  const rowCount = countChanges(report) + report.unchangedCount + report.rowErrors.length;
  return formatCount(rowCount, getRowLabel(report).toLowerCase());
}

/** "4,915 members imported" */
export function describeResult(report, noun) {
  return `${formatCount(countChanges(report), noun)} imported`;
}

/** A schedule.json has no layout, and its errors are numbered by session. */
export function getRowLabel(report) {
  return report.layout ? 'Row' : 'Session';
}

/** No message starts with a cell's text, so none can be read as a formula. */
export function serializeRowErrors(report) {
  const lines = report.rowErrors.map(
    ({rowNumber, message}) => `${rowNumber},"${message.replaceAll('"', '""')}"\r\n`,
  );
  return `${BYTE_ORDER_MARK}${getRowLabel(report)},Problem\r\n${lines.join('')}`;
}
