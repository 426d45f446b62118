import ListEnd from 'lucide-react-native/icons/list-end';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListStart from 'lucide-react-native/icons/list-start';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { createClosingHandler } from '../../components/sheets/createClosingHandler';
import { SheetRow } from '../../components/sheets/SheetRow';
import { selectActiveDevice } from '../../devices/deviceSelectors';
import { addTracksToQueue, playTracksNext } from '../../playback/queueThunks';
import { AddToPlaylistSheet } from './AddToPlaylistSheet';
import { EntrySheetHeader } from './EntrySheetHeader';

/** The menu of a playlist `entry`; null hides it. */
export function EntryActionsSheet({ entry, onRemove, onClose }) {
  const dispatch = useDispatch();
  const hasDevice = useSelector(selectActiveDevice) !== null;
  const [selection, setSelection] = useState(null);
  const request = { tracks: [entry?.track], isSaved: true };

  const closeAnd = createClosingHandler(onClose);

  return (
    <>
      <BottomSheet
        isVisible={entry !== null}
        header={entry && <EntrySheetHeader track={entry.track} />}
        onClose={onClose}
      >
        {hasDevice && (
          <>
            <SheetRow
              icon={ListStart}
              label="Play next"
              onPress={closeAnd(() => dispatch(playTracksNext(request)))}
            />
            <SheetRow
              icon={ListEnd}
              label="Add to queue"
              onPress={closeAnd(() => dispatch(addTracksToQueue(request)))}
            />
          </>
        )}
        <SheetRow
          icon={ListPlus}
          label="Add to playlist"
          onPress={closeAnd(() => setSelection({ tracks: request.tracks }))}
        />
        <SheetRow
          icon={Trash}
          label="Remove from playlist"
          isDanger
          onPress={closeAnd(() => onRemove(entry))}
        />
      </BottomSheet>
      <AddToPlaylistSheet
        selection={selection}
        onClose={() => setSelection(null)}
      />
    </>
  );
}
