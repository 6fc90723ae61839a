import { Share } from 'react-native';

import { pressButton } from '../../../../dev/testing/interactions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { LoginDetailsScreen } from '../../../screens/manager/LoginDetailsScreen';

test('shares the store code and username', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  renderScreen(<LoginDetailsScreen />, {
    role: 'manager',
    params: { employeeId: 'zoe-id', name: 'Zoë Adler', username: 'zoe' },
  });

  await pressButton('Share login');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining('Store code: juniper\nUsername: zoe'),
  });
});
