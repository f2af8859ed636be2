export interface PrintJob {
  jobName: string;
  html: string;
}

export interface PrintService {
  /** Opens the system print dialog. Resolves when the user prints or cancels. */
  printHtml(job: PrintJob): Promise<void>;
}
