/** A file that cannot be imported or written. `userMessage` names the cause. */
export class PlaylistFileError extends Error {
  constructor(code, message, userMessage) {
    super(message);
    this.name = 'PlaylistFileError';
    this.code = code;
    this.userMessage = userMessage;
  }
}
