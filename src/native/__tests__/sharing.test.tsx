import { native } from '../../test-utils/native/nativeModules';
import { sharing } from '../sharing';

test('a file reaches the share sheet under its name as UTF-8, and canceling is no error', async () => {
  const content = '\uFEFFZoë,Açaí bowl 🍌\r\n';
  native.RNShare.open.mockResolvedValueOnce({ success: false });
  await sharing.file({ name: 'team.csv', mimeType: 'text/csv', content });

  expect(native.RNShare.open).toHaveBeenCalledWith(
    expect.objectContaining({
      filenames: ['team.csv'],
      urls: [`data:text/csv;base64,${Buffer.from(content).toString('base64')}`],
    }),
  );
});
