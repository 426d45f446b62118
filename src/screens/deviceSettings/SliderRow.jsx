import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slider } from '../../components/ui/Slider';
import { Text } from '../../components/ui/Text';

/** A RowCard row with a slider. `onComplete` receives the value on release. */
export function SliderRow({
  label,
  value,
  describeValue,
  isDisabled,
  onComplete,
  ...range
}) {
  const [dragValue, setDragValue] = useState(null);
  const valueText = describeValue?.(dragValue ?? value);
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.text}>
        <Text
          variant="titleSmall"
          color={isDisabled ? 'textDisabled' : 'textPrimary'}
        >
          {label}
        </Text>
        {valueText ? (
          <Text variant="caption" color="textSecondary">
            {valueText}
          </Text>
        ) : null}
      </View>
      <Slider
        {...range}
        label={label}
        value={value}
        valueText={valueText}
        isDisabled={isDisabled}
        onChange={setDragValue}
        onComplete={finalValue => {
          onComplete(finalValue);
          setDragValue(null);
        }}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
  },
  text: { flex: 1, paddingVertical: 10 },
  slider: { width: '44%' },
});
