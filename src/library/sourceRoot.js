import { createContainer, ROOT_OBJECT_ID } from '../lib/mediaObjects';

/** Returns the root Container of a source, the first `Browse` route parameter. */
export function getSourceRoot({ sourceType, serverId = null, title }) {
  return createContainer({
    sourceType,
    serverId,
    objectId: ROOT_OBJECT_ID,
    title,
  });
}

export function isSourceRoot(container) {
  return container.objectId === ROOT_OBJECT_ID;
}

/** Identifies the source of a Track, a Container or `{sourceType, serverId}`. */
export function getSourceKey({ sourceType, serverId }) {
  return `${sourceType}:${serverId ?? null}`;
}

/** Returns the `containerTitlePath` of the children of `container`. The root has no entry. */
export function getChildTitlePath(container) {
  return isSourceRoot(container)
    ? []
    : [...container.containerTitlePath, container.title];
}
