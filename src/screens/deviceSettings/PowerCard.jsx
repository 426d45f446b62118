import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { RowCard } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { hasCapability } from '../../devices/capabilities';
import { setPower } from '../../devices/deviceThunks';
import { changeDeviceSetting } from '../../devices/settingsThunks';

const STANDBY_OPTIONS = [
  {
    value: 'on',
    label: 'Network standby',
    description: 'Faceplate can switch it on again.',
  },
  {
    value: 'auto',
    label: 'Automatic',
    description: 'Network standby for as long as it has a network.',
  },
  {
    value: 'off',
    label: 'Full standby',
    description:
      'Uses the least power. Only its own button or remote switches it on.',
  },
];

export function PowerCard({ device, status, isDisabled }) {
  const dispatch = useDispatch();
  const [isChoosingStandby, setIsChoosingStandby] = useState(false);
  const { standbyMode, standbyModes, isAutoOffEnabled } = status.settings ?? {};
  const hasPower = hasCapability(device, 'power');
  const hasAutoOff = isAutoOffEnabled !== undefined;
  if (!hasPower && !standbyModes && !hasAutoOff) {
    return null;
  }
  return (
    <>
      <RowCard>
        {hasPower && (
          <SwitchRow
            label="Power"
            isOn={status.power === 'on'}
            isDisabled={isDisabled}
            onChange={isOn =>
              dispatch(setPower(device.id, isOn ? 'on' : 'standby'))
            }
          />
        )}
        {standbyModes && (
          <CardRow
            label="Standby"
            value={
              STANDBY_OPTIONS.find(({ value }) => value === standbyMode)?.label
            }
            isDisabled={isDisabled}
            onPress={() => setIsChoosingStandby(true)}
          />
        )}
        {hasAutoOff && (
          <SwitchRow
            label="Auto-off"
            description="Goes to standby when idle"
            isOn={isAutoOffEnabled}
            isDisabled={isDisabled}
            onChange={isOn =>
              dispatch(changeDeviceSetting('isAutoOffEnabled', isOn))
            }
          />
        )}
      </RowCard>
      <OptionSheet
        isVisible={isChoosingStandby}
        title="Standby"
        options={STANDBY_OPTIONS.filter(({ value }) =>
          standbyModes?.includes(value),
        )}
        value={standbyMode}
        onSelect={mode => dispatch(changeDeviceSetting('standbyMode', mode))}
        onClose={() => setIsChoosingStandby(false)}
      />
    </>
  );
}
