/** Returns the user's sentence for a failed change to the playlists. */
export function describePlaylistError(error) {
  if (error.userMessage) {
    return error.userMessage;
  }
  switch (error.code) {
    case 'newerVersion':
      return 'Your playlists were saved by a newer Faceplate. Update the app to change them.';
    case 'unreadable':
      return 'Faceplate can’t read your playlists. Open Playlists to see what you can do.';
    default:
      return 'That change couldn’t be saved. Check that this phone has free storage, then try again.';
  }
}
