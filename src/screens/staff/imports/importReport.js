/** @typedef {import('../../../services/api/generated/schema').ImportReport} ImportReport */

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';

/** @param {ImportReport} report */
export function countChanges(report) {
  return report.createdCount + report.updatedCount;
}

/** @param {ImportReport} report */
export function countRows(report) {
  return countChanges(report) + report.unchangedCount + report.rowErrors.length;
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
