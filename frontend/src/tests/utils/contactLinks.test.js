import { createMailtoUrl, findEmailAddress } from '../../utils/contactLinks';

const MESSAGE = { address: 'karim@example.com', subject: 'B12', bodyLines: [] };

test.each([
  ['Karim@Example.com', 'karim@example.com'],
  ['Karim Alaoui <karim@example.com>', 'karim@example.com'],
  ['karim@example.com; sara@example.com', 'karim@example.com'],
  ['karim@example.com?bcc=other@example.com', null],
  ['karim@', null],
  [null, null],
])('the address in %p is %p', (text, expectedAddress) => {
  expect(findEmailAddress(text)).toBe(expectedAddress);
});

test('a subject cannot add a header', () => {
  const url = createMailtoUrl({ ...MESSAGE, subject: 'A&cc=b#c\r\nBcc: d' });

  expect(url).toBe('mailto:karim@example.com?subject=A%26cc%3Db%23c%20Bcc%3A%20d&body=');
});

test('an address cannot add a header', () => {
  const url = createMailtoUrl({ ...MESSAGE, address: 'a?cc=b@example.com' });

  expect(url).toBe('mailto:a%3Fcc%3Db@example.com?subject=B12&body=');
});

test('body lines are joined by CRLF, without direction controls', () => {
  const url = createMailtoUrl({ ...MESSAGE, bodyLines: ['\u2068a\u2069', '\u202Eb\u200F'] });

  expect(url).toBe('mailto:karim@example.com?subject=B12&body=a%0D%0Ab');
});
