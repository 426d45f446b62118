import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useLifetimeSignal } from '../../../hooks/useLifetimeSignal';
import {
  applyTypedText,
  getSharedText,
  listTrackEdits,
  parseTagTexts,
} from '../../../serverTools/tagForm';
import { saveTagEdits, watchSavedTracks } from '../../../serverTools/tagThunks';

const NO_ERRORS = {};

function replaceTracks(tracks, newTracks) {
  const newTracksById = new Map(newTracks.map(track => [track.id, track]));
  return tracks.map(track => newTracksById.get(track.id) ?? track);
}

/**
 * The state of the editor. `tracks` starts as `initialTracks` and follows what
 * the server holds, so a retry sends only what is still missing.
 */
export function useTagForm(initialTracks) {
  const dispatch = useDispatch();
  const signal = useLifetimeSignal();
  const [tracks, setTracks] = useState(initialTracks);
  const [texts, setTexts] = useState({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [progress, setProgress] = useState(null);
  const [lastFailures, setLastFailures] = useState([]);

  // An album's track can also be saved in its own editor, above this one.
  useEffect(
    () =>
      dispatch(
        watchSavedTracks(track =>
          setTracks(current => replaceTracks(current, [track])),
        ),
      ),
    [dispatch],
  );

  const { tags, errors } = parseTagTexts(texts);
  const edits = listTrackEdits(tracks, tags);
  const editedTrackIds = new Set(edits.map(({ track }) => track.id));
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
    const failures = results.filter(({ error }) => error);
    const resultTracks = results.map(({ track }) => track);
    setTracks(current => replaceTracks(current, resultTracks));
    setLastFailures(failures);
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
    failures: lastFailures.filter(({ track }) => editedTrackIds.has(track.id)),
    isDirty: edits.length > 0 || invalidTagNames.length > 0,
    isMixed: tagName =>
      !(tagName in texts) && getSharedText(tracks, tagName) === null,
    getText: tagName => texts[tagName] ?? getSharedText(tracks, tagName) ?? '',
    setText: (tagName, text) =>
      setTexts(current => applyTypedText(current, { tracks, tagName, text })),
  };
}
