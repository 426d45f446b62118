/** A request that the server refuses; `status` is the HTTP status of the reply. */
export class HttpRequestError extends Error {
  constructor(status, message) {
    super(message);
    this.name = 'HttpRequestError';
    this.status = status;
  }
}
