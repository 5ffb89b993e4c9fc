import { device, filesIn } from '@/testing/phone/device';

import { pickFile } from './pick-file';
import { shareFile } from './share';

test('only the last chosen file keeps its copy, also when the grower then backs out', async () => {
  device.picked = 'first';
  await pickFile();
  device.picked = 'second';
  const file = await pickFile();
  device.picked = null;
  expect(await pickFile()).toBeNull();
  expect(filesIn('cache')).toHaveLength(1);
  expect(Buffer.from(await file.read(3, 100)).toString()).toBe('ond');
});

test('a file that filled the phone is deleted, and is not shared', async () => {
  device.full = true;
  await expect(
    shareFile('backup.tar', 'application/x-tar', (write) => write(new Uint8Array(9))),
  ).rejects.toThrow('ENOSPC');
  expect([filesIn('cache'), device.shared]).toEqual([[], []]);
});
