/**
 * A change that a playlist rule rejects, or a file that cannot be read or
 * written. `userMessage` names the cause in the user's words.
 */
export class PlaylistError extends Error {
  constructor(code, message, userMessage) {
    super(message);
    this.name = 'PlaylistError';
    this.code = code;
    this.userMessage = userMessage;
  }
}
