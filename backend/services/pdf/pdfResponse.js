const MAX_BASE_NAME_LENGTH = 80;

/** Returns the result of a PDF callable. `fileName` keeps the ASCII words of `baseName` only. */
export function createPdfResponse(baseName, pdfBytes) {
  const words = baseName.slice(0, MAX_BASE_NAME_LENGTH).match(/[A-Za-z0-9]+/g);
  return { fileName: `${words.join('-')}.pdf`, pdfBase64: pdfBytes.toString('base64') };
}
