import { createSlice, original } from '@reduxjs/toolkit';

// Replaces the array instead of editing its draft, which would create a proxy
// for each of up to 20,000 entries.
function updateEntries(state, playlistId, update) {
  const contents = state.contentsById[playlistId];
  if (contents) {
    contents.entries = Object.freeze(update([...original(contents).entries]));
  }
}

function editEntries(state, playlistId, update) {
  if (state.contentsById[playlistId]) {
    state.contentsById[playlistId].editCount += 1;
    updateEntries(state, playlistId, update);
  }
}

function addPlaylists(state, playlists) {
  for (const playlist of playlists) {
    state.playlistsById[playlist.id] = playlist;
  }
}

const playlistsSlice = createSlice({
  name: 'playlists',
  initialState: {
    /** @type {'loading'|'ready'|'newerVersion'|'unreadable'} */
    status: 'loading',
    playlistsById: {},
    /**
     * `{entries, status: 'loading'|'ready'|'failed', screenCount, editCount}`
     * of each playlist that is open, which it can be in several routes of the
     * stack. `editCount` counts the edits that were shown before being stored.
     */
    contentsById: {},
  },
  reducers: {
    playlistsLoaded(state, { payload: playlists }) {
      state.status = 'ready';
      state.playlistsById = {};
      addPlaylists(state, playlists);
    },
    playlistsLoadFailed(state, { payload: status }) {
      state.status = status;
    },
    playlistsChanged(state, { payload: playlists }) {
      addPlaylists(state, playlists);
    },
    playlistDeleted(state, { payload: playlistId }) {
      delete state.playlistsById[playlistId];
    },
    playlistOpened(state, { payload: playlistId }) {
      state.contentsById[playlistId] ??= {
        entries: [],
        status: 'loading',
        screenCount: 0,
        editCount: 0,
      };
      state.contentsById[playlistId].screenCount += 1;
    },
    playlistClosed(state, { payload: playlistId }) {
      const contents = state.contentsById[playlistId];
      contents.screenCount -= 1;
      if (contents.screenCount === 0) {
        delete state.contentsById[playlistId];
      }
    },
    entriesLoaded(state, { payload: { playlistId, entries, status } }) {
      const contents = state.contentsById[playlistId];
      if (contents) {
        contents.entries = Object.freeze(entries);
        contents.status = status;
      }
    },
    entriesInserted(state, { payload: { playlistId, index, entries } }) {
      updateEntries(state, playlistId, current =>
        current.slice(0, index).concat(entries, current.slice(index)),
      );
    },
    entryMoved(state, { payload: { playlistId, entryId, toIndex } }) {
      editEntries(state, playlistId, entries => {
        const fromIndex = entries.findIndex(entry => entry.id === entryId);
        if (fromIndex >= 0) {
          const [entry] = entries.splice(fromIndex, 1);
          entries.splice(Math.max(0, toIndex), 0, entry);
        }
        return entries;
      });
    },
    entryRemoved(state, { payload: { playlistId, entryId } }) {
      editEntries(state, playlistId, entries =>
        entries.filter(entry => entry.id !== entryId),
      );
    },
    entriesUpdated(state, { payload: updatedEntries }) {
      const updatesById = new Map(
        updatedEntries.map(({ id, track, resolutionStatus }) => [
          id,
          { id, track, resolutionStatus },
        ]),
      );
      const playlistIds = updatedEntries.map(entry => entry.playlistId);
      for (const playlistId of new Set(playlistIds)) {
        updateEntries(state, playlistId, entries =>
          entries.map(entry => updatesById.get(entry.id) ?? entry),
        );
      }
    },
  },
});

export const {
  playlistsLoaded,
  playlistsLoadFailed,
  playlistsChanged,
  playlistDeleted,
  playlistOpened,
  playlistClosed,
  entriesLoaded,
  entriesInserted,
  entryMoved,
  entryRemoved,
  entriesUpdated,
} = playlistsSlice.actions;
export const playlistsReducer = playlistsSlice.reducer;
