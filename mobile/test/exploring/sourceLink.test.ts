import { findSourceLink, shortenSource } from '~/lib/sourceLink';

it.each([
  ['A. Author, https://example.org/Fox_(cropped).jpg', 'https://example.org/Fox_(cropped).jpg'],
  ['Fox survey (https://example.org/dataset/1)', 'https://example.org/dataset/1'],
  ['Fox survey, https://example.org/dataset/1. Accessed 2026', 'https://example.org/dataset/1'],
  ['AnAge, doi:10.1/2', undefined],
])('finds the URL of "%s"', (source, expectedUrl) => {
  expect(findSourceLink(source)?.url).toBe(expectedUrl);
});

it('keeps the text around a shortened URL', () => {
  expect(shortenSource('Fox survey (https://example.org/dataset/1)')).toBe(
    'Fox survey (example.org)',
  );
});
