import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubApi';
import { PersonAvatar } from '../PersonAvatar';

const MAYA = { id: 'maya-id', name: 'Maya Chen', photoUrl: '/photos/1' };
const routes = { 'GET /photos/1': 'anBlZw==' };

// Jest's environment has no FileReader. This one treats the stubbed response as base64.
beforeAll(() => {
  globalThis.FileReader = class {
    readAsDataURL(base64) {
      this.result = `data:image/jpeg;base64,${base64}`;
      this.onload();
    }
  };
});

test('shows initials and requests nothing without a photo', async () => {
  const { requests } = renderScreen(<PersonAvatar person={{ ...MAYA, photoUrl: null }} />);

  expect(await screen.findByText('MC', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('shows the photo as a data URL', async () => {
  renderScreen(<PersonAvatar person={MAYA} />, { routes });

  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
      uri: 'data:image/jpeg;base64,anBlZw==',
    }),
  );
});

test('requests a photo once for two avatars, with the bearer token', async () => {
  const { requests } = renderScreen(
    <>
      <PersonAvatar person={MAYA} />
      <PersonAvatar person={MAYA} />
    </>,
    { routes },
  );

  await waitFor(() => expect(screen.UNSAFE_getAllByType(Image)).toHaveLength(2));
  expect(requests).toMatchObject([{ route: 'GET /photos/1', authorization: 'Bearer test-token' }]);
});

test('keeps the initials when the photo fails to load', async () => {
  const { queryClient } = renderScreen(<PersonAvatar person={MAYA} />, {
    routes: { 'GET /photos/1': createErrorResponse(404, 'not_found') },
  });

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(screen.getByText('MC', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});
