import { Fragment, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { Screen } from '../../components/screen/Screen';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { isAlbum } from '../../library/containerKinds';
import { getPageAt } from '../../library/listing/createContainerListing';
import { getRangeObjects } from '../../library/paging/readRange';
import { MediaActionsSheet } from '../../overlays/MediaActionsSheet';
import { AddToPlaylistSheet } from '../../overlays/playlists/AddToPlaylistSheet';
import { playFromRow } from '../../playback/containers/containerThunks';
import { canSaveInPlaylist } from '../../playlists/playlistRules';
import { AddMusicFilesButton } from '../phone/AddMusicFilesButton';
import { PhoneLibraryGate } from '../phone/PhoneLibraryGate';
import { AlbumBackdrop } from './AlbumBackdrop';
import { summarizeAlbum } from './albumRows';
import { AlbumView } from './AlbumView';
import { DirectoryView } from './DirectoryView';
import { SelectionBar } from './SelectionBar';
import { useBrowseContent } from './useBrowseContent';
import { useSelection } from './useSelection';

/** Returns the album that `container` is shown as, or null for rows or a grid. */
function getAlbum(container, firstPage) {
  if (!firstPage) {
    return isAlbum(container) ? summarizeAlbum(container, []) : null;
  }
  const objects = getRangeObjects(firstPage);
  const isTrackList =
    firstPage.isLast &&
    objects.length > 0 &&
    objects.every(({ kind }) => kind === 'track');
  if (isTrackList && container.sourceType === 'cd') {
    const title = objects[0].album ?? 'Audio CD';
    return summarizeAlbum({ ...container, title }, objects);
  }
  return isTrackList && isAlbum(container)
    ? summarizeAlbum(container, objects)
    : null;
}

/** Shows the Container `route.params.container` of any source. */
export function BrowseScreen({ route, navigation }) {
  const dispatch = useDispatch();
  const scrollOffset = useSharedValue(0);
  const content = useBrowseContent(route.params.container);
  const { container, snapshot, firstPage } = content;
  const selection = useSelection(container);
  const [sheetTarget, setSheetTarget] = useState(null);
  const [playlistSelection, setPlaylistSelection] = useState(null);
  const album = useMemo(
    () => getAlbum(container, firstPage),
    [container, firstPage],
  );
  const isPhone = container.sourceType === 'phone';
  const Gate = isPhone ? PhoneLibraryGate : Fragment;

  const pressObject = useLatestCallback((object, index) => {
    if (selection.isActive) {
      selection.toggle(object, index);
    } else if (object.kind === 'container') {
      navigation.push('Browse', { container: object });
    } else {
      const page = getPageAt(snapshot, index);
      dispatch(playFromRow({ container, page, track: object }));
    }
  });

  // `index` is absent for the open container itself and for a search result.
  const showActions = useLatestCallback((object, index) =>
    setSheetTarget({ object, index }),
  );

  function getSelectAction({ object, index }) {
    if (index !== undefined) {
      return () => selection.toggle(object, index);
    }
    return object.id === container.id ? selection.start : undefined;
  }

  const viewProps = {
    content,
    selection,
    onPress: pressObject,
    onShowActions: showActions,
  };
  return (
    <Screen
      title={album?.title ?? route.params.container.title}
      wifiRequirement={isPhone ? 'never' : 'always'}
      hasMiniPlayer
      headerActions={isPhone && content.section && <AddMusicFilesButton />}
      backdrop={
        album && <AlbumBackdrop album={album} scrollOffset={scrollOffset} />
      }
      footer={
        selection.isActive && (
          <SelectionBar
            selection={selection}
            canAddToPlaylist={canSaveInPlaylist(container)}
            onAddToPlaylist={tracks => setPlaylistSelection({ tracks })}
          />
        )
      }
    >
      <Gate>
        {album ? (
          <AlbumView album={album} scrollOffset={scrollOffset} {...viewProps} />
        ) : (
          <DirectoryView {...viewProps} />
        )}
      </Gate>
      <MediaActionsSheet
        object={sheetTarget?.object ?? null}
        onSelect={sheetTarget && getSelectAction(sheetTarget)}
        onClose={() => setSheetTarget(null)}
      />
      <AddToPlaylistSheet
        selection={playlistSelection}
        onClose={() => setPlaylistSelection(null)}
      />
    </Screen>
  );
}
