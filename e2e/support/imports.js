export function createCsvFile(name, lines) {
  return {name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n'))};
}
