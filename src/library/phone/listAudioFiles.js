import { getAudioFileType } from './audioFileTypes';

// Ends the recursion in a cycle of symbolic links.
const MAX_DIRECTORY_DEPTH = 24;

/**
 * Lists the audio files under `files.musicDirectories`, as FileInfo with an
 * `objectId`. Hidden entries and unreadable directories are skipped.
 */
export async function listAudioFiles(files, signal) {
  const audioFiles = [];

  async function visitDirectory(path, directoryId, depth) {
    if (signal.aborted || depth > MAX_DIRECTORY_DEPTH) {
      return;
    }
    const children = await files.listDirectory(path).catch(() => []);
    for (const child of children.filter(({ name }) => !name.startsWith('.'))) {
      const objectId = `${directoryId}/${child.name}`;
      if (child.isDirectory) {
        await visitDirectory(child.path, objectId, depth + 1);
      } else if (getAudioFileType(child.name)) {
        audioFiles.push({ ...child, objectId });
      }
    }
  }

  for (const { id, path } of files.musicDirectories) {
    await visitDirectory(path, id, 0);
  }
  return audioFiles;
}
