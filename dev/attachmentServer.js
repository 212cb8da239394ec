import { once } from 'node:events';
import { createServer } from 'node:http';
import { extname } from 'node:path';
import { INVOICES } from './seed/expenses.js';
import { renderInvoiceJpeg, renderInvoicePdf } from './seed/invoiceFiles.js';

const FILE_FORMATS = {
  '.jpg': { contentType: 'image/jpeg', renderInvoice: renderInvoiceJpeg },
  '.pdf': { contentType: 'application/pdf', renderInvoice: renderInvoicePdf },
};

async function renderFilesByPath() {
  const filesByPath = new Map();
  for (const [fileName, invoice] of Object.entries(INVOICES)) {
    const { contentType, renderInvoice } = FILE_FORMATS[extname(fileName)];
    filesByPath.set(`/${fileName}`, { contentType, body: await renderInvoice(invoice) });
  }
  return filesByPath;
}

/** Serves the attachments of the seed expenses. Resolves to `{ port, close }`. */
export async function startAttachmentServer({ host, port }) {
  const filesByPath = await renderFilesByPath();
  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    const file = filesByPath.get(request.url);
    if (file) response.writeHead(200, { 'Content-Type': file.contentType }).end(file.body);
    else response.writeHead(404).end();
  });
  await once(server.listen(port, host), 'listening');

  async function close() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return { port: server.address().port, close };
}
