import { useRef, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PreviewServices } from './createPreviewServices';

/** Shows what the print dialog or the share sheet received, until it is closed. */
export function SystemSheetPreview({
  services: { printService, shareService },
}: {
  services: PreviewServices;
}): ReactNode {
  const printJob = useStore(printService.lastRequest);
  const email = useStore(shareService.lastRequest);
  const frameRef = useRef<HTMLIFrameElement>(null);

  function closePreview(): void {
    printService.lastRequest.setState(null, true);
    shareService.lastRequest.setState(null, true);
  }

  if (!printJob && !email) {
    return null;
  }
  return (
    <aside className="system-sheet" aria-label="System sheet stand-in">
      <header>
        <span>
          {printJob
            ? `Print: ${printJob.jobName}`
            : `Subject: ${email?.subject}`}
        </span>
        {printJob && (
          <button onClick={() => frameRef.current?.contentWindow?.print()}>
            Print from the browser
          </button>
        )}
        <button onClick={closePreview}>Close</button>
      </header>
      {printJob ? (
        <iframe ref={frameRef} title="Printed page" srcDoc={printJob.html} />
      ) : (
        <pre>{email?.body}</pre>
      )}
    </aside>
  );
}
