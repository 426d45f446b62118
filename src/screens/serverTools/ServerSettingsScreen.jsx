import { StyleSheet } from 'react-native';
import { SectionTitle } from '../../components/screen/PageTitle';
import { Card, RowCard } from '../../components/ui/Card';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { changeRipDefaults } from '../../serverTools/serverSettingsThunks';
import { RipFormatControl } from './RipFormatControl';
import { StorageBar } from './StorageBar';
import { ToolScreen } from './ToolScreen';
import { usePendingCommand } from './usePendingCommand';
import { useServerStatus } from './useServerStatus';

const FIELD_NAMES = ['storage', 'ripDefaults'];

function RipDefaults({ status: { serverId, ripDefaults, errorCode } }) {
  const [pendingDefaults, runCommand] = usePendingCommand();
  const defaults = pendingDefaults ?? ripDefaults;
  const isDisabled = errorCode !== null;
  const saveChanges = changes =>
    runCommand(
      { ...defaults, ...changes },
      changeRipDefaults(serverId, changes),
    );
  return (
    <>
      <SectionTitle>Rip defaults</SectionTitle>
      <RipFormatControl
        format={defaults.format}
        isDisabled={isDisabled}
        onChange={format => saveChanges({ format })}
      />
      <RowCard style={styles.ejectCard}>
        <SwitchRow
          label="Eject when finished"
          description="Ready for the next disc"
          isOn={defaults.ejectsWhenDone}
          isDisabled={isDisabled}
          onChange={ejectsWhenDone => saveChanges({ ejectsWhenDone })}
        />
      </RowCard>
    </>
  );
}

export function ServerSettingsScreen({ route }) {
  const status = useServerStatus(route.params.serverId, FIELD_NAMES);
  const { storage, ripDefaults, serverName } = status;
  return (
    <ToolScreen status={status} title="Settings">
      <SectionTitle style={styles.firstSection}>Storage</SectionTitle>
      <Card>
        {storage ? (
          <StorageBar storage={storage} hasLegend />
        ) : (
          <Text color="textSecondary">
            {serverName} doesn’t report how much space it has.
          </Text>
        )}
      </Card>
      {ripDefaults && <RipDefaults status={status} />}
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  firstSection: { marginTop: 2 },
  ejectCard: { marginTop: 16 },
});
