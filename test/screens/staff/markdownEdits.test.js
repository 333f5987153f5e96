import {
  insertImage,
  insertLink,
  toggleEmphasis,
  toggleLineMarker,
} from '../../../src/screens/staff/news/markdownEdits';

/** Applies `edit` to `markedText`. In it and in the result, "<" and ">" enclose the selection. */
function applyEdit(edit, markedText, argument) {
  const initialSelection = {start: markedText.indexOf('<'), end: markedText.indexOf('>') - 1};
  const {text, selection} = edit(markedText.replace(/[<>]/g, ''), initialSelection, argument);
  const {start, end} = selection;
  return `${text.slice(0, start)}<${text.slice(start, end)}>${text.slice(end)}`;
}

test.each([
  ['Vote <today>', 'Vote **<today>**'],
  ['<Vote >today', '**<Vote>** today'],
  ['Vote **<today>**', 'Vote <today>'],
  ['Vote <>', 'Vote **<>**'],
])('toggleEmphasis turns %j into %j', (markedText, expectedText) => {
  expect(applyEdit(toggleEmphasis, markedText, '**')).toBe(expectedText);
});

test.each([
  ['Agenda\nTa<x\nAu>dit', 'Agenda\n- Tax\n- Audit<>'],
  ['- T<>ax', 'Tax<>'],
  ['<>\nTax', '- <>\nTax'],
])('toggleLineMarker turns %j into %j', (markedText, expectedText) => {
  expect(applyEdit(toggleLineMarker, markedText, '- ')).toBe(expectedText);
});

test('insertLink selects the URL', () => {
  expect(applyEdit(insertLink, 'See <the rules>')).toBe('See [the rules](<https://>)');
});

test('insertImage keeps the selected text', () => {
  expect(applyEdit(insertImage, '<Gala>', '/images/1')).toBe('Gala\n\n![<Photo>](/images/1)\n\n');
});
