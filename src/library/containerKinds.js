const AGGREGATE_TITLE_PATTERN =
  /^\W*all( albums| artists| audio| music| songs| tracks| - full name)?\W*$/i;
const ALL_TRACKS_TITLE_PATTERN = /^all (audio|music|songs|tracks)$/i;
// MiniDLNA sorts again for every request, and serves no audio meanwhile.
const MAX_SERVER_SORTED_COUNT = 20000;

/** True for a container such as "- All Albums -", which repeats its siblings. */
export function isAggregateContainer(object) {
  return (
    object.kind === 'container' && AGGREGATE_TITLE_PATTERN.test(object.title)
  );
}

/** MiniDLNA gives its aggregate containers the album class too. */
export function isAlbum(object) {
  return object.containerType === 'album' && !isAggregateContainer(object);
}

/**
 * Returns the `SortCriteria` that `container` is listed in, if any. MiniDLNA's
 * own order for "All Music" is that of the file names, track numbers included.
 */
export function getListingSortCriteria(container) {
  const { sourceType, title, containerTitlePath, childCount } = container;
  const isAllTracks =
    sourceType === 'networkServer' &&
    containerTitlePath.length <= 1 &&
    ALL_TRACKS_TITLE_PATTERN.test(title);
  return isAllTracks &&
    childCount !== null &&
    childCount <= MAX_SERVER_SORTED_COUNT
    ? '+dc:title'
    : undefined;
}

/** A stick or a disc can be swapped without notice. */
export function isRemovable({ sourceType }) {
  return sourceType === 'usb' || sourceType === 'cd';
}
