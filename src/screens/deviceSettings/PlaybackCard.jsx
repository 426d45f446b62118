import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { RowCard } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { hasCapability } from '../../devices/capabilities';
import {
  selectActiveDevicePreferences,
  selectDeviceStatus,
  selectPairedAmplifier,
  selectVolume,
} from '../../devices/deviceSelectors';
import { changeActivePreferences } from '../../devices/settingsThunks';
import { setVolumeLimit } from '../../devices/volumeThunks';
import { PairingSheet } from './PairingSheet';
import { SliderRow } from './SliderRow';

const describeLimit = limit => (limit === 100 ? 'No limit' : `Up to ${limit}`);

function selectPairingLabel(state) {
  const amplifier = selectPairedAmplifier(state);
  if (!amplifier) {
    return 'None';
  }
  const { pairedAmpInputId } = selectActiveDevicePreferences(state);
  const input = selectDeviceStatus(state, amplifier.id).inputs.find(
    ({ id }) => id === pairedAmpInputId,
  );
  return input ? `${amplifier.name} · ${input.name}` : amplifier.name;
}

/** Preferences that the app keeps, so they can change while the device is away. */
export function PlaybackCard({ device, status }) {
  const dispatch = useDispatch();
  const volume = useSelector(selectVolume);
  const pairingLabel = useSelector(selectPairingLabel);
  const { isGaplessEnabled } = useSelector(selectActiveDevicePreferences);
  const [isPairing, setIsPairing] = useState(false);
  const canPair = device.modelClass === 'networkPlayer';
  // A device that holds the queue itself is always gapless.
  const hasGaplessSwitch =
    status.canPreloadTrack && !hasCapability(device, 'deviceQueue');
  if (!volume.isSupported && !canPair && !hasGaplessSwitch) {
    return null;
  }
  return (
    <>
      <RowCard>
        {canPair && (
          <CardRow
            label="Paired amplifier"
            value={pairingLabel}
            onPress={() => setIsPairing(true)}
          />
        )}
        {volume.isSupported && (
          <SliderRow
            label="Volume limit"
            value={volume.limit}
            min={10}
            step={5}
            describeValue={describeLimit}
            onComplete={limit => dispatch(setVolumeLimit(limit))}
          />
        )}
        {hasGaplessSwitch && (
          <SwitchRow
            label="Gapless playback"
            description="Turn off if tracks stall or get skipped"
            isOn={isGaplessEnabled}
            onChange={isOn =>
              dispatch(changeActivePreferences({ isGaplessEnabled: isOn }))
            }
          />
        )}
      </RowCard>
      <PairingSheet isVisible={isPairing} onClose={() => setIsPairing(false)} />
    </>
  );
}
