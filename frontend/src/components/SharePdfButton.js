import { useRefresh } from '../hooks/useRefresh';
import { useSharePdf } from '../hooks/useSharePdf';
import { Button } from './ui/Button';
import { Notice } from './ui/Notice';

/** A footer button that shares the result of `fetchPdfDocument`, or shows `failureMessage`. */
export function SharePdfButton({ label, dialogTitle, failureMessage, fetchPdfDocument }) {
  const { mutate, isPending, isError } = useSharePdf(fetchPdfDocument, dialogTitle);
  const { refresh } = useRefresh();

  // A refusal means that the screen is stale: the payment was reversed or deleted, for example.
  function refreshAfterRefusal(error) {
    if (error.kind === 'refused') refresh();
  }

  return (
    <>
      {isError && <Notice tone="danger" message={failureMessage} />}
      <Button
        label={label}
        icon="download-outline"
        isBusy={isPending}
        onPress={() => mutate(undefined, { onError: refreshAfterRefusal })}
      />
    </>
  );
}
