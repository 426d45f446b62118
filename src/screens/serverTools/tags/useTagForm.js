import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useLifetimeSignal } from '../../../hooks/useLifetimeSignal';
import {
  getSharedText,
  listTrackEdits,
  parseTagTexts,
} from '../../../serverTools/tagForm';
import { saveTagEdits } from '../../../serverTools/tagThunks';

const NO_ERRORS = {};

/**
 * The state of the editor over `loadedTracks`. Each save updates the tracks with
 * what the server holds, so a retry sends only what is still missing.
 */
export function useTagForm(loadedTracks) {
  const dispatch = useDispatch();
  const signal = useLifetimeSignal();
  const [texts, setTexts] = useState({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [progress, setProgress] = useState(null);
  const [lastSave, setLastSave] = useState(null);

  const currentSave = lastSave?.loadedTracks === loadedTracks ? lastSave : null;
  const tracks = currentSave?.tracks ?? loadedTracks;
  const { tags, errors } = parseTagTexts(texts, loadedTracks);
  const edits = listTrackEdits(tracks, tags);
  const invalidTagNames = Object.keys(errors);

  /** Resolves to true once every edit is on the server. */
  async function saveEdits() {
    setHasSubmitted(true);
    if (invalidTagNames.length > 0) {
      return false;
    }
    const reportProgress = doneCount =>
      setProgress({ doneCount, totalCount: edits.length });
    reportProgress(0);
    const results = await dispatch(
      saveTagEdits(edits, { signal, onProgress: reportProgress }),
    );
    const tracksById = new Map(results.map(({ track }) => [track.id, track]));
    const failures = results.filter(({ error }) => error);
    setLastSave({
      loadedTracks,
      failures,
      tracks: tracks.map(track => tracksById.get(track.id) ?? track),
    });
    setProgress(null);
    return failures.length === 0 && !signal.aborted;
  }

  return {
    tracks,
    tags,
    edits,
    invalidTagNames,
    progress,
    saveEdits,
    errors: hasSubmitted ? errors : NO_ERRORS,
    failures: currentSave?.failures ?? [],
    isDirty: edits.length > 0 || invalidTagNames.length > 0,
    isMixed: tagName => getSharedText(loadedTracks, tagName) === null,
    getText: tagName =>
      texts[tagName] ?? getSharedText(loadedTracks, tagName) ?? '',
    setText: (tagName, text) =>
      setTexts(current => ({ ...current, [tagName]: text })),
  };
}
