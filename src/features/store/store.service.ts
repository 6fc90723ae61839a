import { api, type Schema, type Store } from '../../core/api';

export type StoreUpdate = Schema<'StoreUpdate'>;

export function updateStore(body: StoreUpdate): Promise<Store> {
  return api.patch('/store', { body });
}
