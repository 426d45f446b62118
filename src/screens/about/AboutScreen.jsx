import EyeOff from 'lucide-react-native/icons/eye-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Speaker from 'lucide-react-native/icons/speaker';
import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { PageTitle } from '../../components/screen/PageTitle';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Card, RowCard } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { Text } from '../../components/ui/Text';
import { AppMark } from './AppMark';

export function AboutScreen({ navigation }) {
  return (
    <Screen title="About" wifiRequirement="never">
      <ScreenScrollView isForm>
        <PageTitle title="About" />
        <Card style={styles.identity}>
          <AppMark size={112} />
          <Text variant="headlineMedium">Faceplate</Text>
          <Text color="textSecondary" isCentered>
            One remote for your hi-fi and all your music.
          </Text>
          <Text variant="label" color="textSecondary" style={styles.version}>
            Version {version}
          </Text>
        </Card>
        <RowCard>
          <CardRow
            icon={Speaker}
            label="Works with your equipment"
            description="Players, amplifiers and music servers that speak UPnP, DLNA or OpenHome."
          />
          <CardRow
            icon={EyeOff}
            label="Private"
            description="No account and no tracking. Playlists and settings stay on this device."
          />
          <CardRow
            icon={ScrollText}
            label="Open-source licences"
            onPress={() => navigation.navigate('Licences')}
          />
        </RowCard>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: 4,
    paddingVertical: 28,
    marginBottom: 14,
  },
  version: { marginTop: 10 },
});
