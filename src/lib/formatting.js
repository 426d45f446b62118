const LOSSY_FORMATS = ['MP3', 'AAC', 'OGG', 'OPUS', 'VORBIS', 'WMA'];
const HIGH_RESOLUTION_FORMATS = ['MQA', 'DSD', 'DSF', 'DFF'];

const padTwoDigits = value => String(value).padStart(2, '0');

/** Formats 376 as `6:16` and 3,725 as `1:02:05`; null gives an empty string. */
export function formatDuration(durationSec) {
  if (!Number.isFinite(durationSec)) {
    return '';
  }
  const totalSeconds = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Formats 3,840 as `1 hr 4 min`; zero or null gives an empty string. */
export function formatTotalDuration(durationSec) {
  if (!durationSec) {
    return '';
  }
  const totalMinutes = Math.max(1, Math.round(durationSec / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours && `${formatNumber(hours)} hr`, minutes && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

export function formatNumber(value) {
  return value.toLocaleString('en-US');
}

/** Formats `(1284, 'album')` as `1,284 albums`. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function isHighResolution({ format, sampleRateHz, bitDepth }) {
  const formatName = format?.toUpperCase();
  if (LOSSY_FORMATS.includes(formatName)) {
    return false;
  }
  return (
    HIGH_RESOLUTION_FORMATS.includes(formatName) ||
    sampleRateHz > 48000 ||
    bitDepth > 16
  );
}

/** Formats only the known details: `FLAC 24/96`, `FLAC 96 kHz` or `MP3`. */
export function formatAudioFormat({ format, sampleRateHz, bitDepth }) {
  if (LOSSY_FORMATS.includes(format?.toUpperCase())) {
    return format;
  }
  let resolution = '';
  if (sampleRateHz >= 1000000) {
    resolution = `${(sampleRateHz / 1000000).toFixed(1)} MHz`;
  } else if (sampleRateHz && bitDepth) {
    resolution = `${bitDepth}/${sampleRateHz / 1000}`;
  } else if (sampleRateHz) {
    resolution = `${sampleRateHz / 1000} kHz`;
  } else if (bitDepth) {
    resolution = `${bitDepth}-bit`;
  }
  return [format, resolution].filter(Boolean).join(' ');
}
