import { createStore } from 'zustand';
import type { EmailMessage } from '../../src/domain/createShareEmail';
import type { PrintJob, PrintService } from '../../src/services/PrintService';
import type { ShareService } from '../../src/services/ShareService';

/** Records the last request that a system sheet would have shown. */
export class FakeSystemSheet<Request> {
  isFailing = false;
  readonly lastRequest = createStore<Request | null>(() => null);

  protected async recordRequest(request: Request): Promise<void> {
    if (this.isFailing) {
      throw new Error('Simulated system sheet failure');
    }
    this.lastRequest.setState(request, true);
  }
}

export class FakePrintService
  extends FakeSystemSheet<PrintJob>
  implements PrintService
{
  printHtml(job: PrintJob): Promise<void> {
    return this.recordRequest(job);
  }
}

export class FakeShareService
  extends FakeSystemSheet<EmailMessage>
  implements ShareService
{
  shareEmail(message: EmailMessage): Promise<void> {
    return this.recordRequest(message);
  }
}
