import type { EmailMessage } from '../domain/createShareEmail';

export interface ShareService {
  /**
   * Opens a mail draft, or the system share sheet on a device without a mail
   * account. Cancelling resolves the promise.
   */
  shareEmail(message: EmailMessage): Promise<void>;
}
