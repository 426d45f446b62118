import { useState } from 'react';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useLayout } from '../../hooks/useLayout';

const MORE_OPTION = { value: null, label: 'More' };
const MIN_WIDTH_FOR_FIVE_SEGMENTS = 320;

/** Selects one of `sections` by label; those that do not fit open from More. */
export function SectionControl({ sections, selectedLabel, onSelect, style }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { contentWidth } = useLayout();
  const maxSegmentCount = contentWidth < MIN_WIDTH_FOR_FIVE_SEGMENTS ? 4 : 5;
  const options = sections.map(({ label }) => ({ value: label, label }));
  const segmentCount = sections.filter(({ isCategory }) => isCategory).length;
  const hasMore = options.length > segmentCount;
  const segments = options.slice(
    0,
    hasMore ? Math.min(segmentCount, maxSegmentCount - 1) : segmentCount,
  );
  const isSegmentSelected = segments.some(
    ({ value }) => value === selectedLabel,
  );
  return (
    <>
      <SegmentedControl
        options={hasMore ? [...segments, MORE_OPTION] : segments}
        value={isSegmentSelected ? selectedLabel : MORE_OPTION.value}
        onChange={label =>
          label === MORE_OPTION.value
            ? setIsSheetVisible(true)
            : onSelect(label)
        }
        style={style}
      />
      <OptionSheet
        title="Browse by"
        isVisible={isSheetVisible}
        options={options.slice(segments.length)}
        value={selectedLabel}
        onSelect={onSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
