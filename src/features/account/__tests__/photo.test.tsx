import { screen, waitFor } from '@testing-library/react-native';

import { authFixtures } from '../../../../dev/fixtures/auth.fixtures';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubApi';
import { PhotoSheet } from '../components/PhotoSheet';

function renderSheet({ response = authFixtures.employee, ...options } = {}) {
  const onClose = jest.fn();
  const rendered = renderScreen(<PhotoSheet onClose={onClose} />, {
    routes: { 'PUT /me/photo': response, 'DELETE /me/photo': response },
    ...options,
  });
  return { ...rendered, onClose };
}

test.each([
  ['Take a photo', 'camera'],
  ['Choose from library', 'library'],
])('%s uploads from the %s', async (label, source) => {
  const { services, getRequests } = renderSheet();

  await pressButton(label);

  expect(services.photoPicker.requestedSources).toEqual([source]);
  expect(getRequests('PUT /me/photo')).toHaveLength(1);
});

test('closes after the upload', async () => {
  const { onClose } = renderSheet();

  await pressButton('Choose from library');

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test('a cancelled picker uploads nothing', async () => {
  const { services, requests } = renderSheet();
  services.photoPicker.photo = null;

  await pressButton('Choose from library');

  expect(requests).toEqual([]);
});

test('a denied camera permission offers the settings instead of the camera', async () => {
  const { services } = renderSheet();
  services.permissions.cameraResult = 'denied';

  await pressButton('Take a photo');
  await pressButton('Open Settings');

  expect(services.permissions.openSettingsCount).toBe(1);
  expect(services.photoPicker.requestedSources).toEqual([]);
});

test('a device without a camera suggests the library', async () => {
  const { services } = renderSheet();
  services.permissions.cameraResult = 'unavailable';

  await pressButton('Take a photo');

  expect(screen.getByText(/This device has no camera/)).toBeOnTheScreen();
});

test('a picker failure is reported', async () => {
  const { services } = renderSheet();
  services.photoPicker.pickPhoto = () => Promise.reject(new Error('errorCode=others'));

  await pressButton('Choose from library');

  expect(screen.getByText(/Couldn’t open that photo/)).toBeOnTheScreen();
});

test.each([
  [413, 'payload_too_large', /over 10 MB/],
  [422, 'photo_resolution_too_high', /over 50 megapixels/],
  [422, 'photo_unreadable', /couldn’t read that file/],
])('explains %i %s', async (status, code, expectedMessage) => {
  renderSheet({ response: createErrorResponse(status, code) });

  await pressButton('Choose from library');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('removes an existing photo', async () => {
  const { getRequests } = renderSheet({ user: { photoUrl: '/photos/1' } });

  await pressButton('Remove photo');

  expect(getRequests('DELETE /me/photo')).toHaveLength(1);
});

test('has no Remove photo without a photo', async () => {
  renderSheet();
  await screen.findByText('Take a photo');

  expect(screen.queryByText('Remove photo')).not.toBeOnTheScreen();
});
