import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useDispatch } from 'react-redux';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { isRemovable } from '../../library/containerKinds';
import { openListing } from '../../library/libraryThunks';
import { refreshPhoneLibrary } from '../../library/phone/phoneLibraryThunks';
import { getDefaultSection, loadSections } from '../../library/sections';
import { isSourceRoot } from '../../library/sourceRoot';

const NO_SECTIONS = [];

/** Requests run only while the screen is visible; its rows stay while it is covered. */
function useListing(container) {
  const dispatch = useDispatch();
  const isOnScreen = useIsOnScreen();
  const listing = useMemo(
    () => dispatch(openListing(container)),
    [container, dispatch],
  );
  useEffect(() => {
    if (isOnScreen) {
      listing.start();
      return listing.stop;
    }
  }, [isOnScreen, listing]);
  const snapshot = useSyncExternalStore(listing.subscribe, listing.getSnapshot);
  return { listing, snapshot };
}

function getSectionsKey(sections) {
  return sections?.map(({ label, container }) => label + container.id).join();
}

/**
 * Lists `routeContainer` or, for a source's root, its selected section.
 * `firstPage` is undefined until there are rows to show.
 */
export function useBrowseContent(routeContainer) {
  const dispatch = useDispatch();
  const canHaveSections =
    isSourceRoot(routeContainer) && !isRemovable(routeContainer);
  // Null until the root has been inspected.
  const [sections, setSections] = useState(
    canHaveSections ? null : NO_SECTIONS,
  );
  const [selectedLabel, selectSection] = useState(null);
  const section =
    sections?.find(({ label }) => label === selectedLabel) ??
    getDefaultSection(sections ?? NO_SECTIONS);
  const container = section?.container ?? routeContainer;
  const { listing, snapshot } = useListing(container);
  const firstPage = snapshot.pages.get(0);
  const hasMoved = snapshot.error?.code === 'notFound';

  // Each new first page may follow a change on the server. Unless it does, the
  // sections come from the page cache.
  useEffect(() => {
    if (!canHaveSections || !(firstPage || hasMoved)) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    async function updateSections() {
      const loaded = await dispatch(
        loadSections(routeContainer, { signal }),
      ).catch(() => null);
      if (!signal.aborted) {
        // Without sections, the root's own rows still lead everywhere.
        setSections(current =>
          loaded && getSectionsKey(loaded) !== getSectionsKey(current)
            ? loaded
            : (current ?? NO_SECTIONS),
        );
      }
    }
    updateSections();
    return () => controller.abort();
  }, [canHaveSections, dispatch, firstPage, hasMoved, routeContainer]);

  function refresh() {
    return container.sourceType === 'phone'
      ? dispatch(refreshPhoneLibrary())
      : listing.refresh();
  }

  return {
    refresh,
    container,
    title: section?.title ?? container.title,
    listing,
    snapshot,
    firstPage: sections ? firstPage : undefined,
    sections: sections ?? NO_SECTIONS,
    section,
    selectSection,
  };
}
