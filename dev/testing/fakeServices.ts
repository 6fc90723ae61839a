import type { Services } from '../../src/core/platform';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { createFakeFileSharing } from './fakes/fakeFileSharing';
import { createFakeNetworkStatus } from './fakes/fakeNetworkStatus';
import { createFakePermissions } from './fakes/fakePermissions';
import { createFakePhotoPicker } from './fakes/fakePhotoPicker';
import { createFakePush } from './fakes/fakePush';
import { createFakeSpeech } from './fakes/fakeSpeech';
import { createFakeKeyValueStorage, createFakeTokenStorage } from './fakes/fakeStorage';
import { createFakeUncaughtErrors } from './fakes/fakeUncaughtErrors';

interface FakeServicesOptions {
  token?: string | null;
  isOnline?: boolean;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** In-memory services. Each fake adds the fields and methods that script and observe it. */
export function createFakeServices({ token = null, isOnline = true }: FakeServicesOptions = {}) {
  return {
    apiUrl: 'https://api.salonside.test',
    tokenStorage: createFakeTokenStorage(token),
    keyValueStorage: createFakeKeyValueStorage(),
    push: createFakePush(),
    speech: createFakeSpeech(),
    photoPicker: createFakePhotoPicker(),
    permissions: createFakePermissions(),
    fileSharing: createFakeFileSharing(),
    DateTimePicker: FakeDateTimePicker,
    networkStatus: createFakeNetworkStatus(isOnline),
    uncaughtErrors: createFakeUncaughtErrors(),
    deviceInfo: {
      appVersion: '1.0.0',
      osName: 'iOS',
      osVersion: '18.0',
      model: 'iPhone 16',
    },
  } satisfies Services;
}
