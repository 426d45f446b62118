import { useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { HeaderChip } from '../../components/screen/DeviceChip';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { selectMediaServers } from '../../devices/deviceSelectors';
import { selectToolServers } from '../../serverTools/serverToolsSlice';
import { useServerName } from './useServerStatus';

/** Chooses the server that the tools act on; the playback device is unaffected. */
export function ServerChip({ serverId }) {
  const navigation = useNavigation();
  const serverName = useServerName(serverId);
  const toolServers = useSelector(selectToolServers);
  const mediaServers = useSelector(selectMediaServers);
  const [isChoosing, setIsChoosing] = useState(false);
  const isOnline = id =>
    mediaServers.some(server => server.id === id && server.online);

  function openServer(selectedId) {
    if (selectedId !== serverId) {
      navigation.popTo('ServerTools', { serverId: selectedId });
    }
  }

  return (
    <>
      <HeaderChip
        name={serverName}
        label={`Change server, now ${serverName}`}
        dotColor={isOnline(serverId) ? 'success' : 'danger'}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        title="Choose a server"
        isVisible={isChoosing}
        options={toolServers.map(({ id, name, ipAddress }) => ({
          value: id,
          icon: HardDrive,
          label: name,
          description: isOnline(id) ? ipAddress : 'No reply',
        }))}
        value={serverId}
        onSelect={openServer}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
