import Menu from 'lucide-react-native/icons/menu';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RecentlyPlayed } from '../../components/library/RecentlyPlayed';
import { SectionTitle } from '../../components/screen/PageTitle';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { selectActiveDevice } from '../../devices/deviceSelectors';
import { ActiveDeviceCard } from './ActiveDeviceCard';
import { MenuSheet } from './MenuSheet';
import { SourceGrid } from './SourceGrid';

export function HomeScreen({ navigation }) {
  const device = useSelector(selectActiveDevice);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <>
      <Screen
        title="Home"
        hasMiniPlayer
        headerActions={
          <IconButton
            icon={Menu}
            label="Menu"
            onPress={() => setIsMenuVisible(true)}
          />
        }
      >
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
        </ScreenScrollView>
      </Screen>
      <MenuSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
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
