import { readdirSync, readFileSync, renameSync } from 'node:fs';
import { join } from 'node:path';

import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { launch, phoneJournal, see, seeLabel, tap, type } from '@/testing/phone/app';
import { device } from '@/testing/phone/device';

import { twoPlants } from '../../../e2e/support/gardens';

if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);

async function compose() {
  const { seasonId, plantId } = await twoPlants(await phoneJournal());
  return launch(`/journal/write?seasonId=${seasonId}&plantIds=${plantId}`);
}

async function record() {
  await compose();
  await tap('Record your voice');
  await tap('Stop recording');
}

test('check 6: an entry with a photo shows on both plants, also after the documents folder has moved', async () => {
  const app = await compose();
  await type('What do you see?', 'Flowering');
  await tap('Add a photo');
  await tap('Take a photo');
  await seeLabel('Remove photo 1');
  await tap('A1. Choose plants');
  await tap('Select all in Unassigned');
  await tap('Done');
  await tap('Save entry');
  await see('Entry saved');
  const media = join(device.documents, 'media');
  expect(
    readdirSync(media)
      .map((name) => readFileSync(join(media, name), 'utf8'))
      .sort(),
  ).toEqual(['JPEG 2048x1536', 'JPEG 400x300']);
  await app.unmount();

  renameSync(device.documents, (device.documents = join(device.root, 'moved')));
  await launch();
  for (const label of [/^A1, /, /^A2, /]) {
    await tap(label);
    await see('Flowering');
    await seeLabel(/^Photo, pending, .*2026/);
    await waitFor(() =>
      expect(
        screen.container.queryAll(({ props }) => props.source?.uri?.includes('/moved/media/')),
      ).not.toEqual([]),
    );
    await tap('Back');
  }
});

test('a denied camera, library and microphone are each explained, and the entry still saves', async () => {
  for (const permission of ['camera', 'library', 'microphone']) device.denied.add(permission);
  await compose();
  await tap('Add a photo');
  await tap('Choose from library');
  await see(/isn’t allowed to open your photos/);
  await tap('Add a photo');
  await tap('Take a photo');
  await see(/isn’t allowed to use the camera/);
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await tap('Record your voice');
  await see(/isn’t allowed to use the microphone/);
  await type('What do you see?', 'Still here');
  await tap('Save entry');
  await see('Entry saved');
});

test.each([true, false])('dictation is offered only where it runs on the device: %s', async (onDevice) => {
  device.onDeviceSpeech = onDevice;
  await record();
  await seeLabel('Play recording');
  if (!onDevice) {
    await see('Dictation is unavailable on this device.');
    return expect(screen.queryByLabelText('Turn into text')).toBeNull();
  }
  await tap('Turn into text');
  await screen.findByDisplayValue('First truss has set.');
  expect(device.speechStarted).toMatchObject([
    { requiresOnDeviceRecognition: true, contextualStrings: ['Brandywine', 'Sungold'] },
  ]);
});

test('a recipe’s photo is read into its text on iOS alone', async () => {
  await (await phoneJournal()).season();
  await launch('/recipe/edit');
  await tap('Add a photo');
  await tap('Choose from library');
  await seeLabel('Remove photo 1');
  if (Platform.OS === 'android')
    return expect(screen.queryByLabelText('Read the text in the photos')).toBeNull();
  await tap('Read the text in the photos');
  expect(await screen.findByDisplayValue(/Six tomatoes\s+One onion/)).toBeTruthy();
});

test('without its native module, dictation says that it is unavailable, and the clip is kept', async () => {
  device.missing.add('ExpoSpeechRecognition');
  await record();
  await see('Dictation is unavailable on this device.');
  expect(await seeLabel('Play recording')).toBeTruthy();
});

test.each([
  ['ExpoImageManipulator', /^Adding a photo is unavailable/],
  ...(Platform.OS === 'ios' ? [['ExpoTextExtractor', /Reading a photo is unavailable/]] : []),
])('without %s, a recipe says what is unavailable', async (module, words) => {
  device.missing.add(module);
  await (await phoneJournal()).season();
  await launch('/recipe/edit');
  await tap('Add a photo');
  await tap('Choose from library');
  if (module === 'ExpoTextExtractor') await tap('Read the text in the photos');
  expect(await see(words)).toBeTruthy();
});
