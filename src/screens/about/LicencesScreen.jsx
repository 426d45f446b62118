import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PageTitle } from '../../components/screen/PageTitle';
import { Screen } from '../../components/screen/Screen';
import { useScreenScroll } from '../../components/screen/screenContext';
import { BottomSheet, SheetSection } from '../../components/sheets/BottomSheet';
import { CardRow } from '../../components/ui/CardRow';
import { Text } from '../../components/ui/Text';
import { useLayout } from '../../hooks/useLayout';
import { formatCount, joinDetails } from '../../lib/formatting';
import licences from './licences.json';

const ROW_PADDING = 16;

/** Joins lines that were wrapped for 80 columns; paragraphs and lists remain. */
const unwrapLines = text =>
  text.replace(/^ +/gm, '').replace(/([^\n]{40})\n(?![\n*-])/g, '$1 ');

function PackageList({ onSelect }) {
  const { pageMargin } = useLayout();
  const { onScroll, bottomPadding } = useScreenScroll();
  return (
    <FlashList
      data={licences.packages}
      onScroll={onScroll}
      contentContainerStyle={{
        paddingHorizontal: pageMargin - ROW_PADDING,
        paddingBottom: bottomPadding,
      }}
      ListHeaderComponent={
        <PageTitle
          eyebrow={formatCount(licences.packages.length, 'open-source project')}
          title="Licences"
          style={styles.title}
        />
      }
      renderItem={({ item }) => (
        <CardRow
          label={item.name}
          description={joinDetails(item.licence, item.version)}
          onPress={() => onSelect(item)}
        />
      )}
    />
  );
}

export function LicencesScreen() {
  const [selectedPackage, setSelectedPackage] = useState(null);
  return (
    <Screen title="Licences" wifiRequirement="never">
      <PackageList onSelect={setSelectedPackage} />
      <BottomSheet
        isVisible={selectedPackage !== null}
        title={selectedPackage?.name}
        onClose={() => setSelectedPackage(null)}
      >
        <SheetSection>
          <Text variant="caption" color="textSecondary" selectable>
            {selectedPackage &&
              unwrapLines(licences.texts[selectedPackage.textIndex])}
          </Text>
        </SheetSection>
      </BottomSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: ROW_PADDING },
});
