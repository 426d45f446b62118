import { Buffer } from 'buffer';

// Offsets and values follow https://www.sqlite.org/fileformat.html, section 1.3.
const HEADER_BYTE_COUNT = 100;
const HEADER_STRING = 'SQLite format 3\0';
const PAYLOAD_FRACTIONS_HEX = '402020';
const MAX_FILE_FORMAT_VERSION = 2;
const PAGE_SIZES = [512, 1024, 2048, 4096, 8192, 16384, 32768, 65536];

// Android adds bookkeeping pages to a new file before the schema exists.
const MAX_PAGE_COUNT_WITHOUT_SCHEMA = 4;

const VERSION_FILE_SUFFIX = '.version';
const JOURNAL_SUFFIXES = ['-wal', '-journal'];
const FILE_SUFFIXES = [...JOURNAL_SUFFIXES, '-shm', VERSION_FILE_SUFFIX, ''];

async function readBytes(files, path, length) {
  const base64 = await files.readBase64(path, { position: 0, length });
  return Buffer.from(base64, 'base64');
}

function parseHeader(bytes) {
  if (bytes.length < HEADER_BYTE_COUNT) {
    return null;
  }
  const encodedPageSize = bytes.readUInt16BE(16);
  const pageSize = encodedPageSize === 1 ? 65536 : encodedPageSize;
  const isValid =
    bytes.toString('latin1', 0, 16) === HEADER_STRING &&
    PAGE_SIZES.includes(pageSize) &&
    bytes[19] <= MAX_FILE_FORMAT_VERSION &&
    bytes.toString('hex', 21, 24) === PAYLOAD_FRACTIONS_HEX;
  if (!isValid) {
    return null;
  }
  return {
    pageSize,
    pageCount: bytes.readUInt32BE(28),
    userVersion: bytes.readUInt32BE(60),
  };
}

async function hasJournal(files, filePath) {
  const infos = await Promise.all(
    JOURNAL_SUFFIXES.map(suffix => files.getFileInfo(filePath + suffix)),
  );
  return infos.some(info => info?.sizeBytes > 0);
}

async function readRecordedVersion(files, filePath) {
  const info = await files.getFileInfo(filePath + VERSION_FILE_SUFFIX);
  if (!info?.sizeBytes) {
    return 0;
  }
  const bytes = await readBytes(files, info.path, info.sizeBytes);
  return Number(bytes.toString()) || 0;
}

/**
 * Reads the schema version of the SQLite file at `filePath` without opening it.
 *
 * @returns {Promise<number|null>} 0 for a missing or new file, null for a
 *   damaged one.
 */
export async function readSchemaVersion(files, filePath) {
  const info = await files.getFileInfo(filePath);
  if (!info?.sizeBytes) {
    return 0;
  }
  const header = parseHeader(
    await readBytes(files, filePath, HEADER_BYTE_COUNT),
  );
  if (!header) {
    return null;
  }
  const isTruncated =
    header.pageCount * header.pageSize > info.sizeBytes &&
    !(await hasJournal(files, filePath));
  const hasUnversionedData =
    header.userVersion === 0 &&
    header.pageCount > MAX_PAGE_COUNT_WITHOUT_SCHEMA;
  if (isTruncated || hasUnversionedData) {
    return null;
  }
  const recordedVersion = await readRecordedVersion(files, filePath);
  return Math.max(header.userVersion, recordedVersion);
}

/**
 * Records `version` beside the database. Android uses a write-ahead log, so the
 * header can hold the previous version long after a migration.
 */
export async function recordSchemaVersion(files, filePath, version) {
  if ((await readRecordedVersion(files, filePath)) !== version) {
    await files.writeFile(filePath + VERSION_FILE_SUFFIX, `${version}`, 'utf8');
  }
}

/** Moves the database and its companion files to `destinationPath`. */
export async function moveDatabaseFiles(files, filePath, destinationPath) {
  for (const suffix of FILE_SUFFIXES) {
    if (await files.getFileInfo(filePath + suffix)) {
      await files.moveFile(filePath + suffix, destinationPath + suffix);
    }
  }
}
