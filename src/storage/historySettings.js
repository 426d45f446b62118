const isTrack = track =>
  track.kind === 'track' &&
  typeof track.id === 'string' &&
  typeof track.title === 'string' &&
  Array.isArray(track.containerTitlePath);

const isEntry = ({ id, tracks }) =>
  typeof id === 'string' && tracks.length > 0 && tracks.every(isTrack);

export const HISTORY_SETTING = {
  key: 'recentlyPlayed',
  version: 1,
  defaultValue: [],
  isValid: entries => entries.every(isEntry),
};
