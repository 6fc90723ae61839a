import type { Store } from '../../core/api';
import { ROOTS_BY_EVENT } from '../../core/realtime';
import { useWriteMutation, type WriteMutation } from '../common';
import { updateStore, type StoreUpdate } from './store.service';

export function useUpdateStore(): WriteMutation<Store, StoreUpdate> {
  return useWriteMutation({
    mutationFn: updateStore,
    invalidates: ROOTS_BY_EVENT['store.updated'],
    successMessage: 'Store settings saved',
    errorDisplay: 'inline',
  });
}
