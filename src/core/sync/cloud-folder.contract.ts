import { rowsOf, testJournal } from '../../testing/test-journal';
import { sync } from './sync';

/** What sync needs of any cloud. `open` gives an empty folder, and `settle` lets another device's files arrive. */
export function cloudFolderContract(open, settle = () => {}) {
  test('a folder that doesn’t exist yet lists as empty, and a missing file reads as null', async () => {
    const folder = await open();
    expect([await folder.list(), await folder.read('batch-none.json')]).toEqual([[], null]);
  });

  test('a created file is listed, and reads back the same', async () => {
    const folder = await open();
    await folder.list();
    await folder.create('batch-1.json', '"Чёрный 🍅"\n');
    expect([await folder.list(), await folder.read('batch-1.json')]).toEqual([
      ['batch-1.json'],
      '"Чёрный 🍅"\n',
    ]);
  });

  test('a journal crosses it, and is never called up to date before it has', async () => {
    const folder = await open();
    const [here, there] = [await testJournal(), await testJournal()];
    await here.plant(await here.season(), 'A1', 'Roma');
    await sync(here, folder);
    await settle();
    let passes = 0;
    while ((await sync(there, folder)).state !== 'synced') expect(++passes).toBeLessThan(5);
    expect(await rowsOf(there.db)).toEqual(await rowsOf(here.db));
  });
}
