/** An error in the user's words. */
export interface Failure {
  title: string;
  message: string;
  /** Whether the same action can succeed without another change. */
  isRetryable?: boolean;
}
