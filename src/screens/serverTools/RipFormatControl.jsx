import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { RIP_FORMATS } from './toolLabels';

const OPTIONS = Object.entries(RIP_FORMATS).map(([value, { label }]) => ({
  value,
  label,
}));

/** Chooses FLAC, WAV or MP3, and says what the choice means. */
export function RipFormatControl({ format, onChange, isDisabled, style }) {
  return (
    <View style={[styles.container, style]}>
      <SegmentedControl
        options={OPTIONS}
        value={format}
        isDisabled={isDisabled}
        onChange={onChange}
      />
      <Text variant="caption" color="textSecondary" isCentered>
        {RIP_FORMATS[format].description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
});
