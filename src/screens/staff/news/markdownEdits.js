// An edit takes the text and its `{start, end}` selection, and returns the next `{text, selection}`.

function replaceRange(text, {start, end}, {prefix = '', selectedText = '', suffix = ''}) {
  const selectionStart = start + prefix.length;
  return {
    text: text.slice(0, start) + prefix + selectedText + suffix + text.slice(end),
    selection: {start: selectionStart, end: selectionStart + selectedText.length},
  };
}

// Markdown ignores an emphasis marker that has whitespace on its inner side.
function trimSelection(text, {start, end}) {
  const selectedText = text.slice(start, end);
  const trimmedStart = end - selectedText.trimStart().length;
  return {start: trimmedStart, end: trimmedStart + selectedText.trim().length};
}

/** Puts `marker` around the selection, or removes it if it is there. */
export function toggleEmphasis(text, selection, marker) {
  const {start, end} = trimSelection(text, selection);
  const selectedText = text.slice(start, end);
  if (text.endsWith(marker, start) && text.startsWith(marker, end)) {
    return replaceRange(
      text,
      {start: start - marker.length, end: end + marker.length},
      {selectedText},
    );
  }
  return replaceRange(text, {start, end}, {prefix: marker, selectedText, suffix: marker});
}

/** Puts `marker` before each selected line, or removes it if every line has it. */
export function toggleLineMarker(text, selection, marker) {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', selection.end);
  const lines = text.slice(start, end).split('\n');
  const hasMarker = lines.every(line => line.startsWith(marker));
  const nextLines = lines.map(line => (hasMarker ? line.slice(marker.length) : marker + line));
  return replaceRange(text, {start, end}, {prefix: nextLines.join('\n')});
}

/** Makes the selection a link's text, and selects its URL for the author to replace. */
export function insertLink(text, selection) {
  const linkText = text.slice(selection.start, selection.end) || 'Link text';
  return replaceRange(text, selection, {
    prefix: `[${linkText}](`,
    selectedText: 'https://',
    suffix: ')',
  });
}

/** Inserts an image as a paragraph after the selection, and selects its description. */
export function insertImage(text, {end}, url) {
  const prefix = end === 0 ? '![' : '\n\n![';
  return replaceRange(
    text,
    {start: end, end},
    {prefix, selectedText: 'Photo', suffix: `](${url})\n\n`},
  );
}
