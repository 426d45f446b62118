import { formatCount } from '../../lib/formatting';
import { getJobFraction } from '../../serverTools/jobs';

const BYTE_UNITS = ['MB', 'GB', 'TB'];

export const RIP_FORMATS = {
  flac: {
    label: 'FLAC',
    quality: 'Lossless',
    description: 'Lossless. Every bit of the CD in about half the space.',
  },
  wav: {
    label: 'WAV',
    quality: 'Lossless',
    description: 'Lossless and uncompressed. The largest files.',
  },
  mp3: {
    label: 'MP3',
    quality: 'Compressed',
    description: 'Compressed. The smallest files, with some detail lost.',
  },
};

/** Formats `sizeBytes` in decimal units, as drives are sold: `412 MB`, `1.5 TB`. */
export function formatByteSize(sizeBytes) {
  let value = sizeBytes / 1e6;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  const fractionDigits = unitIndex > 0 && value < 100 ? 1 : 0;
  return `${Number(value.toFixed(fractionDigits))} ${BYTE_UNITS[unitIndex]}`;
}

export const formatJobPercent = job =>
  `${Math.floor(getJobFraction(job) * 100)}%`;

export function describeJobProgress({ kind, status, doneCount, totalCount }) {
  if (status === 'reading') {
    return kind === 'rip' ? 'Reading the disc' : 'Looking for music';
  }
  const noun = kind === 'rip' ? 'Track' : 'File';
  return status === 'ripping'
    ? `${noun} ${Math.min(doneCount + 1, totalCount)} of ${totalCount}`
    : `${doneCount} of ${formatCount(totalCount, noun.toLowerCase())}`;
}
