// Objects beyond this index of a container are not listed.
export { MAX_CONTAINER_OBJECT_COUNT } from '../upnp/limits';

/** The most tracks that one container contributes to a queue or a playlist. */
export const MAX_COLLECTED_TRACK_COUNT = 20000;

export const MAX_QUERY_LENGTH = 100;
