// A track's objectId is `<music directory id>/<relative path>`. It omits the
// directory's absolute path, which iOS changes between launches.

export function getDirectoryId(objectId) {
  return objectId.slice(0, Math.max(0, objectId.lastIndexOf('/')));
}

export function getBaseName(objectId) {
  return objectId.slice(objectId.lastIndexOf('/') + 1);
}

export function isMusicDirectoryId(directoryId) {
  return !directoryId.includes('/');
}

/** Returns the absolute path, or null if the music directory is unknown. */
export function resolveFilePath(objectId, musicDirectories) {
  const directory = musicDirectories.find(({ id }) =>
    objectId.startsWith(`${id}/`),
  );
  return directory
    ? directory.path + objectId.slice(directory.id.length)
    : null;
}
