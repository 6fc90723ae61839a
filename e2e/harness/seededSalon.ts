import testLogins from '../../dev/testLogins.json';
import type { Account } from './accounts';

/** A login of the seeded salon, which `npm run screenshots` has and the tests do not. */
export function getSalonAccount(username: keyof typeof testLogins.accounts): Account {
  return { storeCode: testLogins.storeCode, username, pin: testLogins.accounts[username].pin };
}
