import { api, type RequestBody, type ResponseBody, type Store, type User } from '../../core/api';

export type Credentials = RequestBody<'post', '/auth/login'>;
export type LoginResult = ResponseBody<'post', '/auth/login'>;

export function logIn(credentials: Credentials): Promise<LoginResult> {
  return api.post('/auth/login', { body: credentials });
}

export function logOut(): Promise<void> {
  return api.post('/auth/logout');
}

export function getCurrentUser(): Promise<User> {
  return api.get('/me');
}

export function getStore(): Promise<Store> {
  return api.get('/store');
}
