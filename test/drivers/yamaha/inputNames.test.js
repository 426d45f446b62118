import { readNames } from '../../../src/drivers/yamaha/createInputControl';

test('a name list that is not an array gives no custom name', async () => {
  const findName = await readNames({ read: async () => ({ input_list: {} }) });

  expect(findName('input_list', 'usb')).toBeNull();
});
