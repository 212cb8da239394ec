import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { LOOPBACK_HOST } from '../addresses.js';
import { startAttachmentServer } from '../attachmentServer.js';

const server = await startAttachmentServer({ host: LOOPBACK_HOST, port: 0 });

afterAll(() => server.close());

function fetchAttachment(fileName) {
  return fetch(`http://${LOOPBACK_HOST}:${server.port}/${fileName}`);
}

test('the image attachment is a JPEG', async () => {
  const response = await fetchAttachment('door-sensor.jpg');

  expect((await sharp(await response.arrayBuffer()).metadata()).format).toBe('jpeg');
});

test('the PDF attachment states the amount of its expense', async () => {
  const response = await fetchAttachment('facade-works.pdf');

  const input = Buffer.from(await response.arrayBuffer());
  expect(execFileSync('pdftotext', ['-', '-'], { input }).toString()).toContain('59 500,00 MAD');
});

test('a missing attachment returns a 404 that a browser can read', async () => {
  const response = await fetchAttachment('missing.jpg');

  expect(response.status).toBe(404);
  expect(response.headers.get('access-control-allow-origin')).toBe('*');
});
