import {splitLinks} from '../../../src/screens/messages/conversation/splitLinks';

test.each([
  ['See https://example.org/slides.', ['https://example.org/slides']],
  ['Https://example.org', ['https://example.org']],
  ['(www.example.org)', ['https://www.example.org']],
  ['https://example.org/Bond_(finance)', ['https://example.org/Bond_(finance)']],
  ['Write to office@example.org, please', ['mailto:office@example.org']],
  ['file:///private and lapel://auth/link/1', []],
])('%s has the links %j', (body, expectedUrls) => {
  const segments = splitLinks(body);

  expect(segments.flatMap(segment => segment.url ?? [])).toEqual(expectedUrls);
  expect(segments.map(segment => segment.text).join('')).toBe(body);
});
