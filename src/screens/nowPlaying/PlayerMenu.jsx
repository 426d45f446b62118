import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Moon from 'lucide-react-native/icons/moon';
import Speaker from 'lucide-react-native/icons/speaker';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Artwork } from '../../components/media/Artwork';
import { MediaSheetHeader } from '../../components/media/MediaSheetHeader';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { SheetRow } from '../../components/sheets/SheetRow';
import { IconButton } from '../../components/ui/IconButton';
import { joinDetails } from '../../lib/formatting';
import { AddToPlaylistSheet } from '../../overlays/playlists/AddToPlaylistSheet';
import { selectSleepTimer } from '../../playback/playbackSelectors';
import { describeSleepTimer, SleepTimerSheet } from './SleepTimerSheet';

/** The menu button of the player, with its sheets. */
export function PlayerMenu({ track }) {
  const navigation = useNavigation();
  const sleepTimer = useSelector(selectSleepTimer);
  const [openSheet, setOpenSheet] = useState(null);
  // Captured on opening, because the track can change while the sheet is open.
  const [playlistSelection, setPlaylistSelection] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function openDevicePicker() {
    closeSheet();
    navigation.navigate('DevicePicker', {}, { pop: true });
  }

  function openPlaylistSheet() {
    closeSheet();
    setPlaylistSelection({ tracks: [track] });
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More"
        variant="surface"
        size={44}
        onPress={() => setOpenSheet('menu')}
      />
      <BottomSheet
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        header={
          <MediaSheetHeader
            art={
              <Artwork uri={track.artUrl} title={track.album ?? track.title} />
            }
            title={track.title}
            subtitle={joinDetails(track.artist, track.album)}
          />
        }
      >
        <SheetRow
          icon={ListPlus}
          label="Add to playlist"
          onPress={openPlaylistSheet}
        />
        <SheetRow
          icon={Speaker}
          label="Play on another device"
          onPress={openDevicePicker}
        />
        <SheetRow
          icon={Moon}
          label="Sleep timer"
          description={sleepTimer ? describeSleepTimer(sleepTimer) : undefined}
          onPress={() => setOpenSheet('sleepTimer')}
        />
      </BottomSheet>
      <AddToPlaylistSheet
        selection={playlistSelection}
        onClose={() => setPlaylistSelection(null)}
      />
      <SleepTimerSheet
        isVisible={openSheet === 'sleepTimer'}
        onClose={closeSheet}
      />
    </>
  );
}
