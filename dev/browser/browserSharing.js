import { createClipboardFake, createFilesFake } from '../sharing-fake.js';

/** Downloads a PDF where a phone opens the share sheet. */
export function createBrowserFiles() {
  const files = createFilesFake();
  return {
    ...files,
    async sharePdfDocument(pdfDocument) {
      await files.sharePdfDocument(pdfDocument);
      const anchor = document.createElement('a');
      anchor.href = `data:application/pdf;base64,${pdfDocument.pdfBase64}`;
      anchor.download = pdfDocument.fileName;
      anchor.click();
    },
  };
}

export function createBrowserClipboard() {
  const clipboard = createClipboardFake();
  return {
    ...clipboard,
    async copyText(text) {
      await navigator.clipboard.writeText(text);
      await clipboard.copyText(text);
    },
  };
}
