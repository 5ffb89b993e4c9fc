import { readdirSync, readFileSync, renameSync } from 'node:fs';
import { join } from 'node:path';

import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { launch, phoneJournal, see, seeLabel, tap, type } from '@/testing/phone/app';
import { device, filesIn } from '@/testing/phone/device';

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

async function addPhoto() {
  await compose();
  await tap('Add a photo');
  await tap('Take a photo');
}

if (Platform.OS === 'android')
  test('a photo that was taken while Android had ended the app goes to the season’s gallery', async () => {
    device.interruptedPhoto = true;
    await twoPlants(await phoneJournal());
    await launch();
    await tap('Show');
    expect(await see('2026 · 1 photo')).toBeTruthy();
    expect(filesIn('cache')).toEqual([]);
  });

test('a photo is never decoded whole, and leaves no bitmap or copy behind', async () => {
  await addPhoto();
  await seeLabel('Remove photo 1');
  expect(device.bitmaps).toEqual({ held: new Set(), largest: 2048 * 1536 });
  await waitFor(() => expect(filesIn('cache')).toEqual([]));
});

test('on a full phone, the storage is blamed and not the photo, and no part of it is left', async () => {
  device.full = true;
  await addPhoto();
  await see(/storage is full/);
  expect([filesIn('documents'), filesIn('cache'), device.bitmaps.held.size]).toEqual([[], [], 0]);
});

test('recording works again once the microphone is free, and leaves no copy behind', async () => {
  device.microphone = 'busy';
  await compose();
  await tap('Record your voice');
  await see(/^The recording didn’t work/);
  device.microphone = 'free';
  await tap('Record your voice');
  await tap('Stop recording');
  await seeLabel('Play recording');
  expect(filesIn('cache')).toEqual([]);
});

test('a recording that the phone lost is not kept as a clip', async () => {
  device.microphone = 'cut off';
  await record();
  await see('The recording didn’t work: nothing was recorded');
  expect(filesIn('documents')).toEqual([]);
});

test('a clip is heard on a silenced phone that has recorded nothing since launch', async () => {
  await record();
  await seeLabel('Play recording');
  device.audioMode = {};
  await tap('Play recording');
  await waitFor(() => expect(device.heard).toBe(1));
});

test('a clip that can’t be played is offered as a file, under its own name', async () => {
  device.unplayable = true;
  await record();
  await tap('Play recording');
  await tap('Get the file');
  await waitFor(() => expect(device.shared).toHaveLength(1));
  expect(device.shared[0].name).toMatch(/\.m4a$/);
  expect(device.shared[0].mimeType).toBe(Platform.OS === 'android' ? 'audio/mp4' : undefined);
});

test('dictation is not offered in a language that the recognizer lacks', async () => {
  device.language = 'en-DE';
  await record();
  expect(await see('Dictation is unavailable on this device.')).toBeTruthy();
});

test('dictation takes no notice of the units in the phone’s language', async () => {
  device.language = 'en-GB-u-mu-celsius';
  await record();
  await tap('Turn into text');
  await waitFor(() => expect(device.speechStarted).toMatchObject([{ lang: 'en-GB' }]));
});

test('dictation that can’t start says why, and can be tried again', async () => {
  device.speechFault = 'No recognizer';
  await record();
  await tap('Turn into text');
  await see(/could not be turned into text: No recognizer/);
  device.denied.add('microphone');
  await tap('Turn into text');
  expect(await see(/the microphone is turned off for this app/)).toBeTruthy();
});
