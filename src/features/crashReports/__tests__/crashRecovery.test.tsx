import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderApp } from '../../../../dev/testing/renderApp';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { NETWORK_FAILURE, type Stub } from '../../../../dev/testing/stubApi';
import { ErrorBoundary } from '../components/ErrorBoundary';

const ROUTE = 'POST /crash-reports';

describe('an uncaught error', () => {
  async function launchAndCrash(response: Stub) {
    const app = await renderApp({ signedInAs: 'employee', routes: { [ROUTE]: response } });
    await screen.findAllByText('Bonuses');
    await act(() => app.services.uncaughtErrors.emitError(new TypeError('Maya Chen is undefined')));
    await waitFor(() => expect(app.getRequests(ROUTE)).toHaveLength(1));
    return app;
  }

  test('is reported with the build and the device only', async () => {
    const { getRequests } = await launchAndCrash(null);

    expect(getRequests(ROUTE)[0].body).toEqual({
      id: expect.any(String),
      installId: expect.any(String),
      errorName: 'TypeError',
      stack: expect.stringMatching(/^ +at /),
      appVersion: '1.0.0',
      operatingSystem: 'iOS 18.0',
      deviceModel: 'iPhone 16',
    });
  });

  test('is reported without the session token', async () => {
    const { getRequests } = await launchAndCrash(null);

    expect(getRequests(ROUTE)[0].authorization).toBeUndefined();
  });

  test('is reported at the next launch if it could not be sent', async () => {
    const { services } = await launchAndCrash(NETWORK_FAILURE);
    screen.unmount();

    const { getRequests } = await renderApp({ services, routes: { [ROUTE]: null } });

    await waitFor(() => expect(getRequests(ROUTE)).toHaveLength(1));
  });
});

describe('a render error', () => {
  const onError = jest.fn();
  const clearCache = jest.fn(async () => undefined);
  let isBroken: boolean;

  function Subject() {
    if (isBroken) {
      throw new RangeError('Render failed');
    }
    return <Text>Dashboard</Text>;
  }

  function pressRestart() {
    return act(async () =>
      fireEvent.press(screen.getByRole('button', { name: 'Restart Salonside' })),
    );
  }

  beforeEach(() => {
    isBroken = true;
    jest.clearAllMocks();
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    renderScreen(
      <ErrorBoundary onError={onError} clearCache={clearCache}>
        <Subject />
      </ErrorBoundary>,
    );
  });

  test('is reported with its component stack', () => {
    expect(onError.mock.calls).toEqual([
      [expect.any(RangeError), expect.stringContaining('Subject')],
    ]);
  });

  test('is followed by the app again after Restart', async () => {
    isBroken = false;

    await pressRestart();

    expect(screen.getByText('Dashboard')).toBeOnTheScreen();
  });

  test('clears the cache only when it repeats', async () => {
    await pressRestart();
    expect(clearCache).not.toHaveBeenCalled();

    await pressRestart();
    expect(clearCache).toHaveBeenCalledTimes(1);
  });
});
