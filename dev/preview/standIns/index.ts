import { version } from '../../../package.json';
import type { Services } from '../../../src/core/platform';
import { createFakePermissions, type FakePermissions } from '../../testing/fakes/fakePermissions';
import type { FakePush } from '../../testing/fakes/fakePush';
import type { FakeSpeech } from '../../testing/fakes/fakeSpeech';
import { fileSharing } from './fileSharing';
import { networkStatus } from './networkStatus';
import { photoPicker } from './photoPicker';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { createPreviewPush } from './push';
import { createPreviewSpeech } from './speech';
import { keyValueStorage, tokenStorage } from './storage';
import { uncaughtErrors } from './uncaughtErrors';

declare global {
  interface Window {
    /** Lets end-to-end tests and the browser console script and observe the device. */
    standIns: { push: FakePush; speech: FakeSpeech; permissions: FakePermissions };
  }
}

export function createPreviewServices(apiUrl: string): Services {
  window.standIns = {
    push: createPreviewPush(),
    speech: createPreviewSpeech(),
    permissions: createFakePermissions(),
  };
  return {
    ...window.standIns,
    apiUrl,
    tokenStorage,
    keyValueStorage,
    photoPicker,
    fileSharing,
    DateTimePicker: PreviewDateTimePicker,
    networkStatus,
    uncaughtErrors,
    deviceInfo: { appVersion: version, osName: 'Preview', osVersion: '1', model: 'Browser' },
  };
}
