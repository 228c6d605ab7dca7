/** The same request will be taken later. */
export class TooBusy extends Error {
  readonly retrySeconds: number;

  constructor(message: string, retrySeconds = 1) {
    super(message);
    this.retrySeconds = retrySeconds;
  }
}
