import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Buffer } from 'buffer';

const convertToPath = fileUrl =>
  decodeURIComponent(fileUrl.slice('file://'.length));

async function pickDocuments(options) {
  try {
    return await pick(options);
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}

function assertSizeWithinLimit(sizeBytes, maxBytes) {
  if (sizeBytes > maxBytes) {
    const message = `sizeBytes=${sizeBytes} exceeds maxBytes=${maxBytes}`;
    throw Object.assign(new Error(message), { code: 'fileTooLarge' });
  }
}

async function copyToCache(uri) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying uri=${uri} failed: ${copy.copyError}`);
  }
  return convertToPath(copy.localUri);
}

/** The picker functions of `platform.files`, over the result of `createFileSystem`. */
export function createFilePicker({ os, fileSystem }) {
  async function pickFile({ maxBytes }) {
    const [picked] = await pickDocuments();
    if (!picked) {
      return null;
    }
    // A provider may report no size, so the copy is checked too.
    assertSizeWithinLimit(picked.size, maxBytes);
    const path = await copyToCache(picked.uri);
    try {
      const { sizeBytes } = await fileSystem.getFileInfo(path);
      assertSizeWithinLimit(sizeBytes, maxBytes);
      const range = { position: 0, length: sizeBytes };
      const base64 = await fileSystem.readBase64(path, range);
      return { name: picked.name ?? '', bytes: Buffer.from(base64, 'base64') };
    } finally {
      await fileSystem.deleteFile(path);
    }
  }

  async function findUnusedMusicPath(fileName) {
    const directory = fileSystem.musicDirectories[0].path;
    const [, stem, extension = ''] = fileName.match(/^(.+?)(\.[^.]*)?$/s);
    let path = `${directory}/${fileName}`;
    for (let suffix = 2; await fileSystem.getFileInfo(path); suffix++) {
      path = `${directory}/${stem} ${suffix}${extension}`;
    }
    return path;
  }

  // Every type is selectable, because iOS does not classify DSF as audio. The
  // picker returns temporary copies, so moving them leaves the originals intact.
  async function addMusicFiles() {
    const documents = await pickDocuments({ allowMultiSelection: true });
    for (const { uri, name } of documents) {
      await fileSystem.moveFile(
        convertToPath(uri),
        await findUnusedMusicPath(name),
      );
    }
    return documents.length;
  }

  return os === 'ios' ? { pickFile, addMusicFiles } : { pickFile };
}
