import { useEffect, useState } from 'react';

import { useServices } from '../../core/services';
import { readRecord, type RememberedLogin } from './authStorage';

interface RememberedLoginState {
  isLoading: boolean;
  login?: RememberedLogin;
}

export function useRememberedLogin(): RememberedLoginState {
  const { keyValueStorage } = useServices();
  const [state, setState] = useState<RememberedLoginState>({ isLoading: true });

  useEffect(() => {
    readRecord(keyValueStorage, 'rememberedLogin.v1').then(login =>
      setState({ isLoading: false, login: login ?? undefined }),
    );
  }, [keyValueStorage]);

  return state;
}
