import { httpClient } from '../../core/api/httpClient';

/** `photoUrl` needs the bearer token. A data URL displays wherever `Image` does, without headers. */
export async function getPhotoDataUrl(photoUrl: string): Promise<string> {
  const response = await httpClient.get<Blob>(photoUrl, { responseType: 'blob' });

  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(response.data);
  });
}
