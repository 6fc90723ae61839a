import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../core/services';
import { signOut } from './session';

export function useSignOut(): { signOut: () => void; isSigningOut: boolean } {
  const services = useServices();
  const { mutate, isPending } = useMutation({ mutationFn: () => signOut(services) });
  return { signOut: () => mutate(), isSigningOut: isPending };
}
