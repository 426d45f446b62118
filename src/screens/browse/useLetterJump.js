import { useEffect, useMemo, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { sleep } from '../../lib/async';
import { isSortedByTitle } from '../../library/letterIndex/createLetterLocator';
import { openLetterLocator } from '../../library/libraryThunks';
import { isRemovable } from '../../library/containerKinds';
import { selectSourceHostName } from '../../library/sourceSelectors';
import { describeError } from '../../messages/describeError';
import { showMessage } from '../../messages/messagesSlice';

// A finger that slides over several letters searches only where it rests.
const DEBOUNCE_MS = 60;

/**
 * Returns `jumpToLetter(letter)`, which calls `onLocate(index)` with an
 * estimate and then with the exact index, and `cancelJump()`.
 */
export function useLetterJump({ container, snapshot, onLocate }) {
  const dispatch = useDispatch();
  const isOnScreen = useIsOnScreen();
  const hostName = useSelector(state => selectSourceHostName(state, container));
  const controllerRef = useRef(null);
  const { totalCount, slotCount } = snapshot;
  const firstPage = snapshot.pages.get(0);

  const locator = useMemo(
    () =>
      firstPage &&
      !isRemovable(container) &&
      isSortedByTitle(firstPage, totalCount)
        ? dispatch(openLetterLocator(container, firstPage))
        : null,
    [container, dispatch, firstPage, totalCount],
  );

  const cancelJump = useLatestCallback(() => controllerRef.current?.abort());
  useEffect(() => cancelJump, [cancelJump, container, isOnScreen]);

  const jumpToLetter = useLatestCallback(async letter => {
    cancelJump();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      await sleep(DEBOUNCE_MS, signal);
      const options = { objectCount: slotCount, signal, onEstimate: onLocate };
      onLocate(await locator.locateLetter(letter, options));
    } catch (error) {
      if (!signal.aborted) {
        dispatch(showMessage({ text: describeError(error, hostName) }));
      }
    }
  });

  return { hasLetterIndex: locator !== null, jumpToLetter, cancelJump };
}
