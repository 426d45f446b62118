import { createLetterLocator } from './letterIndex/createLetterLocator';
import { createContainerListing } from './listing/createContainerListing';

/** Thunk that returns a stopped listing of `container`. */
export function openListing(container) {
  return (dispatch, getState, { librarySources, pageStore }) =>
    createContainerListing({
      container,
      source: librarySources.getSource(container),
      pageStore,
    });
}

/** Thunk that returns a letter locator, valid for as long as `firstPage` is. */
export function openLetterLocator(container, firstPage) {
  return (dispatch, getState, { librarySources }) =>
    createLetterLocator({
      container,
      source: librarySources.getSource(container),
      firstPage,
    });
}
