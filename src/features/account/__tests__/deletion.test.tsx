import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/testing/fakeServices';
import { fillFields, pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubApi';
import { DeleteAccountScreen } from '../../../screens/shared/DeleteAccountScreen';
import { readRecord, writeRecord } from '../../auth/authStorage';

const LOGIN = { storeCode: 'juniper', username: 'maya' };

function readRememberedLogin({ keyValueStorage }) {
  return readRecord(keyValueStorage, 'rememberedLogin.v1');
}

async function submitDeletion(confirmation, response = null) {
  const services = createFakeServices();
  await writeRecord(services.keyValueStorage, 'rememberedLogin.v1', LOGIN);
  const rendered = renderScreen(<DeleteAccountScreen />, {
    services,
    routes: { 'DELETE /me': response },
  });
  await fillFields({ 'Type DELETE to confirm': confirmation });
  await pressButton('Delete my account');
  return rendered;
}

test.each(['', 'DELET', 'do not delete'])('"%s" deletes nothing', async confirmation => {
  const { requests } = await submitDeletion(confirmation);

  expect(screen.getByText('Type the word DELETE to continue')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test.each(['DELETE', 'delete '])('"%s" deletes the account', async confirmation => {
  const { getRequests } = await submitDeletion(confirmation);

  expect(getRequests('DELETE /me')).toHaveLength(1);
});

test('deletion removes the remembered login', async () => {
  const { services } = await submitDeletion('DELETE');

  await waitFor(async () => expect(await readRememberedLogin(services)).toBeNull());
});

test('a refused deletion keeps the remembered login', async () => {
  const { services } = await submitDeletion('DELETE', createErrorResponse(409, 'last_manager'));

  await screen.findByText(/only active manager/);
  expect(await readRememberedLogin(services)).toEqual(LOGIN);
});

test('close code 4410 opens an empty sign-in form', async () => {
  const { sockets } = await renderApp({ signedInAs: 'employee' });
  await waitFor(() => expect(sockets).toHaveLength(1));

  await act(async () => sockets[0].emitClose(4410));

  expect(await screen.findByLabelText('Username')).toHaveDisplayValue('');
});

test('a 401 with the code account_deleted opens an empty sign-in form', async () => {
  await renderApp({
    signedInAs: 'employee',
    routes: { 'GET /me': createErrorResponse(401, 'account_deleted') },
  });

  expect(await screen.findByLabelText('Username')).toHaveDisplayValue('');
});
