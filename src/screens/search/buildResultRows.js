const GROUPS = [
  { name: 'artists', title: 'Artists', collapsedCount: 3 },
  { name: 'albums', title: 'Albums', collapsedCount: 4 },
  { name: 'directories', title: 'Folders', collapsedCount: 4 },
  { name: 'tracks', title: 'Tracks', collapsedCount: Infinity },
];

/**
 * Merges the results of `searches` into rows of type 'heading' and 'object'.
 * A long group is cut short unless `expandedGroupNames` holds it or it is the
 * only group; its heading then has `isCollapsed` set.
 */
export function buildResultRows(searches, expandedGroupNames) {
  const groups = GROUPS.map(group => ({
    ...group,
    // The source with the fewest matches leads, so a huge one buries no other.
    objects: searches
      .map(({ results }) => results[group.name])
      .sort((left, right) => left.length - right.length)
      .flat(),
  })).filter(({ objects }) => objects.length > 0);

  return groups.flatMap(({ name, title, collapsedCount, objects }) => {
    const isCollapsed =
      groups.length > 1 &&
      objects.length > collapsedCount &&
      !expandedGroupNames.includes(name);
    const visibleObjects = isCollapsed
      ? objects.slice(0, collapsedCount)
      : objects;
    return [
      {
        type: 'heading',
        key: name,
        title,
        isCollapsed,
      },
      ...visibleObjects.map((object, index) => ({
        type: 'object',
        key: `${name}:${index}`,
        object,
      })),
    ];
  });
}
