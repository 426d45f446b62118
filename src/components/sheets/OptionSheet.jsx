import { BottomSheet } from './BottomSheet';
import { SheetRow } from './SheetRow';

/**
 * A choice of one among `options`, each `{value, label, description?, icon?}`.
 * Choosing closes the sheet and calls `onSelect` with the value.
 */
export function OptionSheet({ options, value, onSelect, onClose, ...props }) {
  return (
    <BottomSheet onClose={onClose} {...props}>
      {options.map(({ value: optionValue, ...rowProps }) => (
        <SheetRow
          key={String(optionValue)}
          isSelected={optionValue === value}
          onPress={() => {
            onClose();
            onSelect(optionValue);
          }}
          {...rowProps}
        />
      ))}
    </BottomSheet>
  );
}
