import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Artwork } from '../../components/media/Artwork';
import { CoverMosaic } from '../../components/playlists/CoverMosaic';
import { BottomSheet, SheetSection } from '../../components/sheets/BottomSheet';
import { SheetRow } from '../../components/sheets/SheetRow';
import { TextPromptForm } from '../../components/sheets/TextPromptSheet';
import { Spinner } from '../../components/ui/Spinner';
import { Text } from '../../components/ui/Text';
import { FieldError } from '../../components/ui/TextField';
import { useLifetimeSignal } from '../../hooks/useLifetimeSignal';
import { formatCount } from '../../lib/formatting';
import { addSelectionToPlaylist } from '../../playlists/addSelectionToPlaylist';
import { describePlaylistError } from '../../playlists/describePlaylistError';
import {
  describeExclusions,
  truncateName,
} from '../../playlists/playlistRules';
import {
  selectPlaylists,
  selectPlaylistsStatus,
} from '../../playlists/playlistSelectors';
import { loadPlaylists } from '../../playlists/playlistThunks';

const COVER_SIZE = 48;

function describeSelection({ container, tracks }) {
  return (
    container?.title ??
    (tracks.length === 1
      ? tracks[0].title
      : formatCount(tracks.length, 'track'))
  );
}

/** Adds `selection`, `{tracks}` or `{container}`, to a playlist; null hides it. */
export function AddToPlaylistSheet({ selection, onClose }) {
  return (
    <BottomSheet
      isVisible={Boolean(selection)}
      title="Add to playlist"
      header={
        selection && (
          <Text color="textSecondary" numberOfLines={2}>
            {describeSelection(selection)}
          </Text>
        )
      }
      onClose={onClose}
    >
      {selection && <PlaylistPicker selection={selection} onClose={onClose} />}
    </BottomSheet>
  );
}

function PlaylistPicker({ selection, onClose }) {
  const dispatch = useDispatch();
  const signal = useLifetimeSignal();
  const status = useSelector(selectPlaylistsStatus);
  const playlists = useSelector(selectPlaylists);
  const [isNaming, setIsNaming] = useState(false);
  const [pendingPlaylistId, setPendingPlaylistId] = useState(null);
  const [errorText, setErrorText] = useState(null);

  useEffect(() => {
    dispatch(loadPlaylists());
  }, [dispatch]);

  async function addToNewPlaylist(name) {
    const result = await dispatch(
      addSelectionToPlaylist({ selection, name, signal }),
    );
    return result.errorText;
  }

  async function addToPlaylist(playlistId) {
    if (pendingPlaylistId) {
      return;
    }
    setPendingPlaylistId(playlistId);
    setErrorText(null);
    const result = await dispatch(
      addSelectionToPlaylist({ selection, playlistId, signal }),
    );
    if (result.errorText) {
      setPendingPlaylistId(null);
      setErrorText(result.errorText);
    } else if (!signal.aborted) {
      onClose();
    }
  }

  const exclusionText = describeExclusions(
    selection.tracks ?? [selection.container],
  );
  if (exclusionText) {
    return <SheetError text={exclusionText} />;
  }
  if (status === 'loading') {
    return (
      <SheetSection>
        <Spinner />
      </SheetSection>
    );
  }
  if (status !== 'ready') {
    return <SheetError text={describePlaylistError({ code: status })} />;
  }
  if (isNaming) {
    return (
      <TextPromptForm
        label="Playlist name"
        initialValue={truncateName(selection.container?.title ?? '')}
        submitLabel="Create"
        onSubmit={addToNewPlaylist}
        onCancel={() => setIsNaming(false)}
        onClose={onClose}
      />
    );
  }
  return (
    <>
      {errorText && <SheetError text={errorText} />}
      <SheetRow
        leading={<Artwork icon={Plus} size={COVER_SIZE} />}
        label="New playlist"
        onPress={() => !pendingPlaylistId && setIsNaming(true)}
      />
      {playlists.map(({ id, name, trackCount, coverUrls }) => (
        <SheetRow
          key={id}
          leading={<CoverMosaic coverUrls={coverUrls} size={COVER_SIZE} />}
          label={name}
          description={
            id === pendingPlaylistId
              ? 'Adding…'
              : formatCount(trackCount, 'track')
          }
          onPress={() => addToPlaylist(id)}
        />
      ))}
    </>
  );
}

function SheetError({ text }) {
  return (
    <SheetSection>
      <FieldError>{text}</FieldError>
    </SheetSection>
  );
}
