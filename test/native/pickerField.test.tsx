import { Picker } from '@react-native-picker/picker';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PickerField } from '@/components/PickerField';

const LEVELS = [1, 2].map((value) => ({ value, label: `Level ${value}` }));

test('a picker hands back the option’s own value, and on iOS unfolds first', async () => {
  const onChange = jest.fn();
  await renderAsync(
    <PickerField label="Level" options={LEVELS} value={null} onChange={onChange} />,
  );
  const isFolded = screen.UNSAFE_queryByType(Picker) === null;
  expect(isFolded).toBe(Platform.OS === 'ios');
  if (isFolded) fireEvent.press(screen.getByRole('button', { name: 'Level' }));

  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '2');
  expect(onChange.mock.calls).toEqual([[2]]);
});
