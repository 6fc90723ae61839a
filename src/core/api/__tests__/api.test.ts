import { api, createId } from '..';
import {
  createErrorResponse,
  createProxyResponse,
  NETWORK_FAILURE,
  stubApi,
} from '../../../../dev/testing/stubApi';
import { configureHttpClient, httpClient } from '../httpClient';

const onUnauthorized = jest.fn();
const onReachabilityChange = jest.fn();
let token;

beforeEach(() => {
  jest.clearAllMocks();
  token = 'first-token';
  configureHttpClient({
    baseUrl: 'https://api.salonside.test',
    getToken: () => token,
    onUnauthorized,
    onReachabilityChange,
  });
});

test('sends the bearer token', async () => {
  const { requests } = stubApi({ 'GET /me': {} });

  await api.get('/me');

  expect(requests[0].authorization).toBe('Bearer first-token');
});

test('encodes path parameters', async () => {
  const { requests } = stubApi({ 'GET /receipts/:id': {} });

  await api.get('/receipts/{id}', { path: { id: '../me' } });

  expect(requests[0].route).toBe('GET /receipts/..%2Fme');
});

test('times out after 15 seconds', () => {
  expect(httpClient.defaults.timeout).toBe(15000);
});

test('rejects with the code and fields of the error body', async () => {
  stubApi({
    'GET /me': createErrorResponse(422, 'invalid_input', { fields: { name: 'Required' } }),
  });

  await expect(api.get('/me')).rejects.toMatchObject({
    status: 422,
    code: 'invalid_input',
    fields: { name: 'Required' },
  });
});

test('reports a 401 for the current token', async () => {
  stubApi({ 'GET /me': createErrorResponse(401, 'invalid_token') });

  await api.get('/me').catch(() => {});

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test("ignores a late 401 for an earlier session's token", async () => {
  stubApi({ 'GET /me': createErrorResponse(401, 'invalid_token') });

  const request = api.get('/me');
  token = 'second-token';
  await request.catch(() => {});

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test.each([
  ['no response', NETWORK_FAILURE, false],
  ["a proxy's 502", createProxyResponse(502), false],
  ["the API's own 502", createErrorResponse(502, 'email_refused'), true],
  ['a database outage', createErrorResponse(503, 'database_unavailable'), false],
  ['a 200', {}, true],
])('reports reachability after %s', async (_name, response, expected) => {
  stubApi({ 'GET /me': response });

  await api.get('/me').catch(() => {});

  expect(onReachabilityChange.mock.calls).toEqual([[expected]]);
});

test('createId returns a version 4 UUID', () => {
  expect(createId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});
