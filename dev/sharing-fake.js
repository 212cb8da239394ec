export function createFilesFake() {
  let hasShareFailure = false;
  const fake = {
    async sharePdfDocument(pdfDocument) {
      if (hasShareFailure) {
        throw new Error(`Cannot share fileName "${pdfDocument.fileName}"`);
      }
      fake.sharedDocuments.push(pdfDocument);
    },
    async deleteAllFiles() {
      fake.deleteAllCount += 1;
    },

    sharedDocuments: [],
    deleteAllCount: 0,
    setShareFailure(nextHasShareFailure) {
      hasShareFailure = nextHasShareFailure;
    },
  };
  return fake;
}

export function createClipboardFake() {
  const copiedTexts = [];
  return {
    async copyText(text) {
      copiedTexts.push(text);
    },

    copiedTexts,
  };
}
