const GROUPS = [
  { name: 'artists', title: 'Artists', collapsedCount: 3 },
  { name: 'albums', title: 'Albums', collapsedCount: 4 },
  { name: 'directories', title: 'Folders', collapsedCount: 4 },
  { name: 'tracks', title: 'Tracks', collapsedCount: Infinity },
];

/**
 * Merges the results of `searches` into rows of type 'heading' and 'object'.
 * A long group is cut short unless `expandedGroupNames` holds it or it is the
 * only group; its heading then has an `expandableCount`.
 */
export function buildResultRows(searches, expandedGroupNames) {
  const groups = GROUPS.map(group => ({
    ...group,
    objects: searches.flatMap(({ results }) => results[group.name]),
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
        expandableCount: isCollapsed ? objects.length : null,
      },
      ...visibleObjects.map((object, index) => ({
        type: 'object',
        key: `${name}:${index}`,
        object,
      })),
    ];
  });
}
