import type { PhotoPicker } from '../../../src/core/platform';

export const photoPicker: PhotoPicker = {
  pickPhoto() {
    return new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { uri: URL.createObjectURL(file), file, byteCount: file.size } : null);
      };
      input.click();
    });
  },
};
