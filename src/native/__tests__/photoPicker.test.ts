import { imagePickerModule } from './nativeModuleStubs';
import { photoPicker } from '../photoPicker';

const ASSET = { uri: 'file:///cache/1.png', fileName: '1.png', type: 'image/png' };

function setResponse(method, response) {
  method.mockImplementationOnce((_options, callback) => callback(response));
}

test('returns a library photo as a FormData file', async () => {
  setResponse(imagePickerModule.launchImageLibrary, { assets: [ASSET] });

  expect(await photoPicker.pickPhoto('library')).toEqual({
    uri: 'file:///cache/1.png',
    file: { uri: 'file:///cache/1.png', name: '1.png', type: 'image/png' },
  });
});

test('asks for a downscaled photo with HEIC converted', async () => {
  setResponse(imagePickerModule.launchImageLibrary, { assets: [ASSET] });

  await photoPicker.pickPhoto('library');

  expect(imagePickerModule.launchImageLibrary.mock.lastCall[0]).toMatchObject({
    maxWidth: 1600,
    maxHeight: 1600,
    assetRepresentationMode: 'compatible',
  });
});

test('opens the front camera without saving to the photo library', async () => {
  setResponse(imagePickerModule.launchCamera, { assets: [ASSET] });

  await photoPicker.pickPhoto('camera');

  expect(imagePickerModule.launchCamera.mock.lastCall[0]).toMatchObject({
    cameraType: 'front',
    saveToPhotos: false,
  });
});

test('returns null when the user cancels', async () => {
  setResponse(imagePickerModule.launchCamera, { didCancel: true });

  expect(await photoPicker.pickPhoto('camera')).toBeNull();
});

test("rejects with the picker's error code", async () => {
  setResponse(imagePickerModule.launchCamera, { errorCode: 'camera_unavailable' });

  await expect(photoPicker.pickPhoto('camera')).rejects.toThrow('errorCode=camera_unavailable');
});
