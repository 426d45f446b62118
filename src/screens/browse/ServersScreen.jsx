import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import Server from 'lucide-react-native/icons/server';
import ServerOff from 'lucide-react-native/icons/server-off';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ForgetEquipmentButton } from '../../components/device/ForgetEquipmentButton';
import { Artwork } from '../../components/media/Artwork';
import { PageTitle } from '../../components/screen/PageTitle';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { RowCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { PlaceholderList } from '../../components/ui/LoadingPlaceholder';
import { PressableRow } from '../../components/ui/PressableRow';
import { StatusDot } from '../../components/ui/StatusDot';
import { Text } from '../../components/ui/Text';
import {
  selectMediaServers,
  selectScanStatus,
} from '../../devices/deviceSelectors';
import { scanNetwork } from '../../devices/discoveryThunks';
import { formatNumber } from '../../lib/formatting';
import { getServerRoot } from '../../library/sourceSelectors';
import { radii } from '../../theme/tokens';

const TITLE = 'Network server';

function ServerRow({ server, isScanning, onPress }) {
  const offlineText = isScanning ? 'Looking for it…' : 'Offline';
  const statusText = server.online ? 'Online' : offlineText;
  return (
    <PressableRow
      aria-label={`${server.name}, ${statusText}`}
      style={styles.row}
      onPress={onPress}
    >
      <Artwork icon={server.online ? Server : ServerOff} radius={radii.field} />
      <View style={styles.text}>
        <Text variant="titleMedium" numberOfLines={2}>
          {server.name}
        </Text>
        <View style={styles.status}>
          <StatusDot color={server.online ? 'success' : undefined} />
          <Text variant="caption" color="textSecondary">
            {statusText}
          </Text>
        </View>
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </PressableRow>
  );
}

/** Lists the known media servers, and scans for more while it opens. */
export function ServersScreen({ navigation }) {
  const dispatch = useDispatch();
  const servers = useSelector(selectMediaServers);
  const isScanning = useSelector(selectScanStatus) === 'scanning';
  const onlineCount = servers.filter(({ online }) => online).length;
  const scan = () => {
    dispatch(scanNetwork());
  };
  useEffect(scan, [dispatch]);

  return (
    <Screen title={TITLE} wifiRequirement="always" hasMiniPlayer>
      <ScreenScrollView onRefresh={scan}>
        <PageTitle
          eyebrow={
            isScanning && onlineCount === 0
              ? 'Looking for servers'
              : `${onlineCount === 0 ? 'None' : formatNumber(onlineCount)} on your network`
          }
          title="Servers"
          trailing={
            <IconButton
              variant="outline"
              icon={Search}
              label="Search everywhere"
              onPress={() => navigation.navigate('Search')}
            />
          }
        />
        {servers.length > 0 && (
          <RowCard>
            {servers.map(server => (
              <ServerRow
                key={server.id}
                server={server}
                isScanning={isScanning}
                onPress={() =>
                  navigation.push('Browse', {
                    container: getServerRoot(server),
                  })
                }
              />
            ))}
          </RowCard>
        )}
        {onlineCount < servers.length && <ForgetEquipmentButton />}
        {servers.length === 0 && isScanning && <PlaceholderList rowCount={2} />}
        {servers.length === 0 && !isScanning && (
          <EmptyState
            icon={ServerOff}
            title="No servers found"
            message="Switch on your NAS or computer, and turn on its media sharing (DLNA or UPnP)."
            action={{ label: 'Retry', icon: RefreshCw, onPress: scan }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: 14, padding: 14 },
  text: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
