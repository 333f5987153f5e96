// The app's text is English, so numbers and dates use the same language on every phone.
export const LOCALE = 'en-US';

const BYTES_PER_KILOBYTE = 1000;
const FILE_SIZE_UNITS = ['B', 'KB', 'MB', 'GB'];
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[\s!-/:-@[-`{-~\u00b7\u02bc\u2010-\u2027]+/g;

// Unicode normalization does not decompose these letters.
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th',
};

const numberFormatter = new Intl.NumberFormat(LOCALE);

/** Counts Unicode code points, as the server does. `text.length` counts an emoji twice. */
export function countCodePoints(text) {
  return Array.from(text ?? '').length;
}

/** "Amara N. Okafor" gives "AO". */
export function getInitials(name) {
  const words = name?.match(/\S+/g) ?? [];
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords.map(word => Array.from(word)[0].toUpperCase()).join('');
}

/** "4,862" */
export function formatNumber(value) {
  return numberFormatter.format(value);
}

/** "1 seat", "1,204 seats" */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "840 KB", "2.4 MB" */
export function formatFileSize(byteCount) {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= BYTES_PER_KILOBYTE && unitIndex < FILE_SIZE_UNITS.length - 1) {
    value /= BYTES_PER_KILOBYTE;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${FILE_SIZE_UNITS[unitIndex]}`;
}

/** "finance" gives "Finance". */
export function formatTag(tag) {
  return tag.charAt(0).toUpperCase() + tag.slice(1);
}

/** For display only: a zero-width space lets a long address wrap at its "@" and inner dots. */
export function formatEmail(email) {
  return email.replace(/@|\.(?=.*\.)/g, '\u200b$&');
}

/** Joins the non-empty `parts`: "Controller · Fieldstone". */
export function joinWithDot(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Lowercases `text`, removes its accents and replaces each run of punctuation with a space. */
export function normalizeSearchText(text) {
  const lowercaseText = (text ?? '').normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase();
  return Array.from(lowercaseText, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .join('')
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Tests whether each word of `query` occurs in one of `fields`, which are strings or arrays. */
export function matchesSearch(query, ...fields) {
  // Spaces are removed so that "obrien" matches "O'Brien".
  const searchText = fields
    .flat()
    .map(field => normalizeSearchText(field).replace(/ /g, ''))
    .join(' ');
  return normalizeSearchText(query)
    .split(' ')
    .every(word => searchText.includes(word));
}
