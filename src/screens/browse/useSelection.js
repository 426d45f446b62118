import { useEffect, useState } from 'react';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useIsRouteFocused } from '../../hooks/useIsOnScreen';
import { useLatestCallback } from '../../hooks/useLatestCallback';

/** Multi-selection among the children of `container`, kept in list order. */
export function useSelection(container) {
  // Maps an object's ID to `{object, index}`; null outside multi-selection.
  const [entries, setEntries] = useState(null);
  const cancel = useLatestCallback(() => setEntries(null));
  const isFocused = useIsRouteFocused();
  useBackHandler(isFocused && entries !== null, cancel);
  useEffect(() => cancel, [cancel, container]);

  function toggle(object, index) {
    setEntries(current => {
      const next = new Map(current);
      if (!next.delete(object.id)) {
        next.set(object.id, { object, index });
      }
      return next;
    });
  }

  return {
    isActive: entries !== null,
    objects: [...(entries?.values() ?? [])]
      .sort((left, right) => left.index - right.index)
      .map(({ object }) => object),
    /** Undefined outside multi-selection. */
    isSelected: object => entries?.has(object.id),
    start: () => setEntries(new Map()),
    toggle,
    cancel,
  };
}
