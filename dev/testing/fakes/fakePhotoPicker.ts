import type { PhotoPicker, PhotoSource, PickedPhoto } from '../../../src/core/platform';

export interface FakePhotoPicker extends PhotoPicker {
  /** Set to null for a user who cancels. */
  photo: PickedPhoto | null;
  requestedSources: PhotoSource[];
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const uri = 'file:///cache/photo.jpg';
  const picker: FakePhotoPicker = {
    photo: { uri, file: { uri, name: 'photo.jpg', type: 'image/jpeg' } },
    requestedSources: [],
    async pickPhoto(source) {
      picker.requestedSources.push(source);
      return picker.photo;
    },
  };
  return picker;
}
