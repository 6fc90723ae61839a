import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import type { PhotoPicker } from '../core/platform';

const MAX_SIDE_PIXELS = 1600;

const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
  quality: 0.8,
  // Converts HEIC, which the server does not decode, to JPEG.
  assetRepresentationMode: 'compatible',
};

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const response =
      source === 'camera'
        ? await launchCamera({ ...OPTIONS, cameraType: 'front' })
        : await launchImageLibrary(OPTIONS);
    if (response.didCancel) {
      return null;
    }

    const asset = response.assets?.[0];
    if (!asset?.uri) {
      const { errorCode, errorMessage } = response;
      throw new Error(
        `Image picker returned no photo: source=${source}, errorCode=${errorCode}, errorMessage=${errorMessage}`,
      );
    }
    return {
      uri: asset.uri,
      byteCount: asset.fileSize,
      file: {
        uri: asset.uri,
        name: asset.fileName ?? 'photo.jpg',
        type: asset.type ?? 'image/jpeg',
      },
    };
  },
};
