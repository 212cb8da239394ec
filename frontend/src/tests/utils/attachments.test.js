import { parseAttachment } from '../../utils/attachments';

const PRODUCTION_PROTOCOLS = ['https:'];

test.each([
  ['https://files.example.com/invoice.JPG', true],
  ['https://files.example.com/o/2026%2Finvoice.png?alt=media', true],
  ['https://files.example.com/invoice.pdf', false],
  ['https://files.example.com/download?name=invoice.jpg', false],
])('%s has isImage %s', (url, isImage) => {
  expect(parseAttachment(url, PRODUCTION_PROTOCOLS)).toEqual({ url, isImage });
});

test.each([
  'http://files.example.com/invoice.pdf',
  'javascript:void(0)',
  'file:///invoice.pdf',
  'dwira://invite/token',
  'invoice.pdf',
  'https://',
])('%s is refused in production', (url) => {
  expect(parseAttachment(url, PRODUCTION_PROTOCOLS)).toBeNull();
});

test('a URL with an upper-case protocol and a space is normalised', () => {
  const { url } = parseAttachment('HTTPS://files.example.com/my invoice.pdf', PRODUCTION_PROTOCOLS);

  expect(url).toBe('https://files.example.com/my%20invoice.pdf');
});
