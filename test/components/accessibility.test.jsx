import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Slider } from '../../src/components/ui/Slider';
import { Text } from '../../src/components/ui/Text';
import { TextField } from '../../src/components/ui/TextField';

test('a slider has the role that iOS maps to the adjustable trait', () => {
  render(<Slider label="Volume" value={20} />);
  expect(screen.getByRole('adjustable')).not.toHaveProp('role');
});

test('aria-live on Text sets the native live region', () => {
  render(<Text aria-live="polite">3 selected</Text>);
  expect(screen.getByText('3 selected')).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});

test('the error of a field is announced', () => {
  render(<TextField label="Name" error="Enter a name." />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a name.',
  );
});
