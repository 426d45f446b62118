import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectActiveDevice,
  selectActiveDeviceStatus,
} from '../../devices/deviceSelectors';
import { openStreamingApp } from '../../devices/linkingThunks';
import { BottomSheet, SheetSection } from '../sheets/BottomSheet';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

function StreamingInstructions({ serviceName, onClose }) {
  const dispatch = useDispatch();
  const deviceName = useSelector(selectActiveDevice)?.name;
  const [isAppMissing, setIsAppMissing] = useState(false);

  async function openApp() {
    if (await dispatch(openStreamingApp())) {
      onClose();
    } else {
      setIsAppMissing(true);
    }
  }

  return (
    <SheetSection>
      <Text color="textSecondary">
        Play something in the {serviceName} app, open its list of devices and
        choose {deviceName}. The track and its controls then appear in Now
        Playing.
      </Text>
      {isAppMissing && (
        <Text role="alert" color="danger">
          The {serviceName} app didn’t open. Install it on this phone, then try
          again.
        </Text>
      )}
      <Button
        variant="primary"
        icon={ArrowUpRight}
        label={`Open ${serviceName}`}
        onPress={openApp}
      />
    </SheetSection>
  );
}

/** Explains how to link the streaming service, and opens its app. */
export function StreamingServiceSheet({ isVisible, onClose }) {
  const serviceName = useSelector(
    state => selectActiveDeviceStatus(state).streamingServiceName,
  );
  return (
    <BottomSheet
      isVisible={isVisible}
      title={`Play from ${serviceName}`}
      onClose={onClose}
    >
      <StreamingInstructions serviceName={serviceName} onClose={onClose} />
    </BottomSheet>
  );
}
