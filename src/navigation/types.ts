import type { NavigatorScreenParams } from '@react-navigation/native';

import type { RememberedLogin } from '../features/auth/authStorage';
import type { AreaParamList } from './routes';

/** The tabs of both roles. The optional params say what to bring into view. */
export type TabParamList = {
  Dashboard: undefined;
  Bonuses: undefined;
  Schedule: { date?: string; section?: 'shifts' | 'timeOff'; requestId?: string } | undefined;
  Requests: { requestId?: string } | undefined;
  Account: undefined;
  Today: undefined;
  Approvals: undefined;
  Team: undefined;
  More: undefined;
};

export type AppStackParamList = AreaParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type AuthStackParamList = {
  SignIn: { login?: RememberedLogin };
  Pin: { login: RememberedLogin };
};
