export const MAX_M3U_BYTE_COUNT = 10 * 1024 * 1024;

/** Our own directive, which holds a JSON snapshot. Other players ignore it. */
export const SNAPSHOT_DIRECTIVE = 'FACEPLATE-TRACK';
