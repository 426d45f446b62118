import ListMusic from 'lucide-react-native/icons/list-music';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { IconButton } from '../../components/ui/IconButton';
import { Spinner } from '../../components/ui/Spinner';
import {
  selectNetworkState,
  selectScanStatus,
} from '../../devices/deviceSelectors';
import { scanNetwork } from '../../devices/discoveryThunks';
import { openSystemSettings } from '../../devices/linkingThunks';
import { sizes } from '../../theme/tokens';

export function RefreshButton() {
  const dispatch = useDispatch();
  const { isConnected } = useSelector(selectNetworkState);
  const isScanning = useSelector(selectScanStatus) === 'scanning';
  return isScanning ? (
    <View style={styles.spinner}>
      <Spinner label="Looking for equipment" />
    </View>
  ) : (
    <IconButton
      icon={RefreshCw}
      label="Scan again"
      isDisabled={!isConnected}
      onPress={() => dispatch(scanNetwork())}
    />
  );
}

/** The footer while no equipment is listed. `status` is the scan status. */
export function ScanActions({ status, onOpenPlaylists }) {
  const dispatch = useDispatch();
  return (
    <ButtonRow>
      <Button icon={ListMusic} label="Playlists" onPress={onOpenPlaylists} />
      {status === 'denied' && (
        <Button
          variant="primary"
          label="Open Settings"
          onPress={() => dispatch(openSystemSettings())}
        />
      )}
      {(status === 'finished' || status === 'failed') && (
        <Button
          variant="primary"
          icon={RefreshCw}
          label="Retry"
          onPress={() => dispatch(scanNetwork())}
        />
      )}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  spinner: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
