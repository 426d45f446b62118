import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { HeaderTitle } from '../../components/screen/HeaderBar';
import { Icon } from '../../components/ui/Icon';
import { PressableScale } from '../../components/ui/PressableScale';
import { selectActiveDevice } from '../../devices/deviceSelectors';
import {
  selectPlaybackStatus,
  selectSleepTimer,
} from '../../playback/playbackSelectors';
import { sizes } from '../../theme/tokens';
import { PlayerMenu } from './PlayerMenu';

const STATUS_LABELS = {
  playing: 'Playing on',
  transitioning: 'Starting on',
  paused: 'Paused on',
  stopped: 'Ready on',
  error: 'Stopped on',
  unknown: 'Waiting for',
};

export function PlayerHeader({ leadingButton, track }) {
  const navigation = useNavigation();
  const device = useSelector(selectActiveDevice);
  const status = useSelector(selectPlaybackStatus);
  const sleepTimer = useSelector(selectSleepTimer);
  return (
    <View style={styles.header}>
      <View style={styles.side}>{leadingButton}</View>
      <PressableScale
        accessibilityHint="Chooses another device"
        onPress={() => navigation.navigate('DevicePicker', {}, { pop: true })}
        style={styles.device}
      >
        {device && (
          <View style={styles.status}>
            {sleepTimer && <Icon icon={Moon} size={12} />}
            <HeaderTitle variant="label">{STATUS_LABELS[status]}</HeaderTitle>
          </View>
        )}
        <HeaderTitle>{device?.name ?? 'Choose device'}</HeaderTitle>
      </PressableScale>
      <View style={styles.side}>{track && <PlayerMenu track={track} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.headerBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginTop: 6,
    marginBottom: 12,
  },
  side: { width: 44 },
  device: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
