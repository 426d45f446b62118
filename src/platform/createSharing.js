import Share from 'react-native-share';

/** @returns {import('./platformTypes').Sharing} */
export function createSharing(files) {
  async function shareTextFile({ fileName, mimeType, text }) {
    const directory = `${files.cacheDirectory}/shared`;
    const path = `${directory}/${fileName.replace(/\//g, '_')}`;
    // The receiving app reads the file later, so it stays until the next share.
    await files.deleteFile(directory);
    await files.createDirectory(directory);
    await files.writeFile(path, text, 'utf8');
    await Share.open({
      url: files.getFileUrl(path),
      type: mimeType,
      failOnCancel: false,
    });
  }

  return { shareTextFile };
}
