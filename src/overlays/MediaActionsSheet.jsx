import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListStart from 'lucide-react-native/icons/list-start';
import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { MediaArtwork } from '../components/library/MediaArtwork';
import {
  describeMediaObject,
  PLAYLIST_EXCLUSION_TEXT,
} from '../components/library/mediaDescriptions';
import { MediaSheetHeader } from '../components/media/MediaSheetHeader';
import { BottomSheet } from '../components/sheets/BottomSheet';
import { SheetRow } from '../components/sheets/SheetRow';
import { formatAudioFormat, joinDetails } from '../lib/formatting';
import { selectSourceName } from '../library/sourceSelectors';
import {
  addObjectsToQueue,
  playContainer,
  playObjectsNext,
} from '../playback/containers/containerThunks';
import { playTracks } from '../playback/queueThunks';
import { canSaveInPlaylist } from '../playlists/playlistRules';
import { EditTagsRow } from './EditTagsRow';
import { AddToPlaylistSheet } from './playlists/AddToPlaylistSheet';

function ObjectHeader({ object }) {
  const sourceName = useSelector(state => selectSourceName(state, object));
  return (
    <MediaSheetHeader
      art={<MediaArtwork object={object} size={56} />}
      title={object.title}
      subtitle={joinDetails(
        describeMediaObject(object),
        object.composer,
        sourceName !== object.title && sourceName,
        formatAudioFormat(object),
      )}
    />
  );
}

function ActionRows({ object, onClose, onSelect, onAddToPlaylist }) {
  const dispatch = useDispatch();
  const isTrack = object.kind === 'track';
  const isExcluded = !canSaveInPlaylist(object);
  const closeAnd = callback => () => {
    onClose();
    callback();
  };
  const closeAndDispatch = thunk => closeAnd(() => dispatch(thunk));
  return (
    <>
      <SheetRow
        icon={Play}
        label="Play now"
        onPress={closeAndDispatch(
          isTrack ? playTracks({ tracks: [object] }) : playContainer(object),
        )}
      />
      {!isTrack && (
        <SheetRow
          icon={Shuffle}
          label="Shuffle"
          onPress={closeAndDispatch(playContainer(object, { shuffle: true }))}
        />
      )}
      <SheetRow
        icon={ListStart}
        label="Play next"
        onPress={closeAndDispatch(playObjectsNext([object]))}
      />
      <SheetRow
        icon={ListEnd}
        label="Add to queue"
        onPress={closeAndDispatch(addObjectsToQueue([object]))}
      />
      <SheetRow
        icon={ListPlus}
        label="Add to playlist"
        isDisabled={isExcluded}
        description={isExcluded ? PLAYLIST_EXCLUSION_TEXT : undefined}
        onPress={closeAnd(() =>
          onAddToPlaylist(
            isTrack ? { tracks: [object] } : { container: object },
          ),
        )}
      />
      <EditTagsRow object={object} onClose={onClose} />
      {onSelect && (
        <SheetRow
          icon={CircleCheck}
          label="Select"
          onPress={closeAnd(onSelect)}
        />
      )}
    </>
  );
}

/**
 * The actions for the Track or Container `object`; closed while it is null.
 * `onSelect` adds a row that starts multi-selection.
 */
export function MediaActionsSheet({ object, onClose, onSelect }) {
  const [playlistSelection, setPlaylistSelection] = useState(null);
  return (
    <>
      <BottomSheet
        isVisible={object !== null}
        onClose={onClose}
        header={object && <ObjectHeader object={object} />}
      >
        {object && (
          <ActionRows
            object={object}
            onClose={onClose}
            onSelect={onSelect}
            onAddToPlaylist={setPlaylistSelection}
          />
        )}
      </BottomSheet>
      <AddToPlaylistSheet
        selection={playlistSelection}
        onClose={() => setPlaylistSelection(null)}
      />
    </>
  );
}
