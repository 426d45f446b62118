import fs from 'fs';
import path from 'path';

function resolveCapturePath(relativePath) {
  const directory = process.env.CORPUS_DIRECTORY;
  if (!directory) {
    throw new Error('CORPUS_DIRECTORY must name the directory of captures');
  }
  return path.join(directory, relativePath);
}

export function hasCapture(relativePath) {
  return fs.existsSync(resolveCapturePath(relativePath));
}

export function readCapture(relativePath) {
  return fs.readFileSync(resolveCapturePath(relativePath), 'utf8');
}

/** Lists the entries of a corpus directory, and throws if it has none. */
export function listCaptures(relativePath) {
  const names = hasCapture(relativePath)
    ? fs.readdirSync(resolveCapturePath(relativePath))
    : [];
  if (names.length === 0) {
    throw new Error(`No capture found in ${resolveCapturePath(relativePath)}`);
  }
  return names;
}
