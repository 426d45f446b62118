import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RecentlyPlayed } from '../../components/library/RecentlyPlayed';
import { SectionTitle } from '../../components/screen/PageTitle';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Button } from '../../components/ui/Button';
import { selectActiveDevice } from '../../devices/deviceSelectors';
import { ActiveDeviceCard } from './ActiveDeviceCard';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { SourceGrid } from './SourceGrid';

export function HomeScreen({ navigation }) {
  const device = useSelector(selectActiveDevice);
  return (
    <Screen title="Home" hasMiniPlayer hasMenu>
      <ScreenScrollView>
        <ActiveDeviceCard device={device} />
        <View style={styles.sourcesHeader}>
          <SectionTitle>Sources</SectionTitle>
          <Button
            variant="text"
            icon={Search}
            label="Search"
            onPress={() => navigation.navigate('Search')}
            style={styles.searchButton}
          />
        </View>
        <SourceGrid device={device} />
        <RecentlyPlayed />
        <HistoryPlaceholder />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sourcesHeader: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  searchButton: { marginRight: -12 },
});
