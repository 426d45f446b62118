const AGGREGATE_TITLE_PATTERN =
  /^\W*all( albums| artists| audio| music| songs| tracks| - full name)?\W*$/i;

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

/** A stick or a disc can be swapped without notice. */
export function isRemovable({ sourceType }) {
  return sourceType === 'usb' || sourceType === 'cd';
}
