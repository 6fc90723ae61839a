export type PhotoSource = 'camera' | 'library';

/** The file descriptor that React Native's FormData uploads from disk. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export interface PickedPhoto {
  /** A source for `<Image>`. */
  uri: string;
  /** The value for `formData.append(fieldName, photo.file)`. */
  file: LocalFile | Blob;
  /** Undefined when the system picker does not report it. */
  byteCount?: number;
}

export interface PhotoPicker {
  /**
   * Resolves to null when the user cancels. The `camera` source requires the camera permission;
   * `library` opens the system picker, which requires none.
   */
  pickPhoto(source: PhotoSource): Promise<PickedPhoto | null>;
}
