import Disc3 from 'lucide-react-native/icons/disc-3';
import ListMusic from 'lucide-react-native/icons/list-music';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { VolumeControl } from '../../components/device/VolumeControl';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { selectActiveDeviceId } from '../../devices/deviceSelectors';
import { SeekBar } from './SeekBar';
import { TrackDetails } from './TrackDetails';
import { TransportControls } from './TransportControls';

/** Everything in the player that follows the cover. `track` may be null. */
export function PlayerControls({ track, onOpenView }) {
  const hasActiveDevice = useSelector(selectActiveDeviceId) !== null;
  if (!hasActiveDevice && !track) {
    return (
      <EmptyState
        icon={Disc3}
        title="Nothing playing"
        message="Choose your equipment, and its music appears here."
      />
    );
  }
  return (
    <>
      {track ? (
        <>
          <TrackDetails track={track} />
          <SeekBar />
          <TransportControls />
        </>
      ) : (
        <EmptyState
          icon={Disc3}
          title="Nothing playing"
          message="Choose a source or a playlist, and the music appears here."
        />
      )}
      <VolumeControl />
      <ButtonRow style={styles.buttons}>
        <Button
          label="Queue"
          icon={ListMusic}
          onPress={() => onOpenView('Queue')}
        />
        <Button
          label="Tone"
          icon={SlidersVertical}
          onPress={() => onOpenView('Tone')}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: 8 },
});
