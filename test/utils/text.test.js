import {
  countCodePoints,
  formatCount,
  formatEmail,
  formatFileSize,
  getInitials,
  joinWithDot,
  matchesSearch,
} from '../../src/utils/text';

test('countCodePoints counts a surrogate pair once', () => {
  expect(countCodePoints('a😀')).toBe(2);
});

test('formatEmail allows a line break before each separator but the last', () => {
  expect(formatEmail('a.li@example.org').split('\u200b')).toEqual(['a', '.li', '@example.org']);
});

test.each([
  ['Amara N. Okafor', 'AO'],
  ['  chloé ', 'C'],
  ['𠮷田 太郎', '𠮷太'],
  [null, ''],
])('getInitials(%j) is %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  [0, '0 seats'],
  [1, '1 seat'],
  [1204, '1,204 seats'],
])('formatCount(%d) is %j', (count, expected) => {
  expect(formatCount(count, 'seat')).toBe(expected);
});

test.each([
  [512, '512 B'],
  [840000, '840 KB'],
  [999999, '1 MB'],
  [2400000, '2.4 MB'],
])('formatFileSize(%d) is %j', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});

test('joinWithDot omits empty parts', () => {
  expect(joinWithDot('CFO', null, '', 'Northline')).toBe('CFO · Northline');
});

describe('matchesSearch', () => {
  test.each([
    ['TOMAS', 'Tomás Reyes'],
    ['bjorn', 'Bjørn'],
    ['obrien', 'O’Brien'],
    ["o'brien", 'O’Brien'],
    ['new york', 'America/New_York'],
    ['田中', '田中 愛子'],
    ['', 'Anyone'],
  ])('%j matches %j', (query, text) => {
    expect(matchesSearch(query, text)).toBe(true);
  });

  test('finds the words of a query in different fields', () => {
    expect(matchesSearch('hiring reyes', 'Tomás Reyes', null, ['Hiring'])).toBe(true);
  });

  test('requires every word of the query', () => {
    expect(matchesSearch('tomas martin', 'Tomás Reyes')).toBe(false);
  });
});
