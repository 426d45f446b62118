// Objects beyond this index of a container are not listed.
export const MAX_CONTAINER_OBJECT_COUNT = 200000;

/** The most tracks that one container contributes to a queue or a playlist. */
export const MAX_COLLECTED_TRACK_COUNT = 20000;

export const MAX_QUERY_LENGTH = 100;
