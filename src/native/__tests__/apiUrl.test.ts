import { config } from './nativeModuleStubs';
import { getApiUrl } from '../apiUrl';

test('removes spaces and a trailing slash from API_URL', () => {
  config.API_URL = ' https://salon.example.com/api/ ';

  expect(getApiUrl()).toBe('https://salon.example.com/api');
});

test.each([undefined, '', 'salon.example.com'])('rejects the API_URL %p', apiUrl => {
  config.API_URL = apiUrl;

  expect(getApiUrl).toThrow('API_URL must be an http(s) URL');
});
