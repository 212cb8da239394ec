import { useMutation } from '@tanstack/react-query';
import { useAppStores } from '../context/AppStateContext';
import { useServices } from '../context/ServicesContext';

/** The mutation that downloads a PDF with `fetchPdfDocument` and opens the share sheet. */
export function useSharePdf(fetchPdfDocument, dialogTitle) {
  const { files } = useServices();
  const { sessionStore } = useAppStores();

  return useMutation({
    async mutationFn() {
      const { account } = sessionStore.getState();
      const { fileName, pdfBase64 } = await fetchPdfDocument();
      // A download that outlasts the session must not leave a file on the device.
      const session = sessionStore.getState();
      if (!session.isSignedIn || session.account.residentId !== account.residentId) return;
      await files.sharePdfDocument({ fileName, pdfBase64, dialogTitle });
    },
  });
}
