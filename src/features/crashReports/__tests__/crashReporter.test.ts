import { createFakeServices } from '../../../../dev/testing/fakeServices';
import {
  createErrorResponse,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
  stubApi,
  type Stub,
} from '../../../../dev/testing/stubApi';
import { createCrashReporter } from '../crashReporter';
import type { CrashReport } from '../crashReports.service';

const ROUTE = 'POST /crash-reports';

/** Reports `errors` while the server gives `response`. Returns what the next launch sends. */
async function getResentReports(errors: Error[], response: Stub): Promise<CrashReport[]> {
  const services = createFakeServices();
  const reporter = createCrashReporter(services);
  stubApi({ [ROUTE]: response });
  await Promise.all(errors.map(error => reporter.reportError(error)));
  await jest.runAllTimersAsync();

  const { requests } = stubApi({ [ROUTE]: null });
  await createCrashReporter(services).sendStoredReports();
  return requests.map(request => request.body as CrashReport);
}

test.each([
  ['the process ends during the request', PENDING_RESPONSE],
  ['the phone is offline', NETWORK_FAILURE],
  ['the server fails', createErrorResponse(503, 'database_unavailable')],
  ['the server limits the rate', createErrorResponse(429, 'rate_limited')],
])('sends a report at the next launch when %s', async (_condition, response) => {
  expect(await getResentReports([new RangeError()], response)).toMatchObject([
    { errorName: 'RangeError' },
  ]);
});

test.each([
  ['accepted', null],
  ['rejected as invalid', createErrorResponse(422, 'invalid_request')],
])('does not repeat a report that was %s', async (_outcome, response) => {
  expect(await getResentReports([new RangeError()], response)).toEqual([]);
});

test('keeps the 10 newest reports', async () => {
  const errors = [new RangeError(), ...Array.from({ length: 10 }, () => new TypeError())];

  const reports = await getResentReports(errors, NETWORK_FAILURE);

  expect(reports.map(report => report.errorName)).toEqual(Array(10).fill('TypeError'));
});

test('uses one install id for concurrent errors', async () => {
  const [first, second] = await getResentReports([new Error(), new Error()], NETWORK_FAILURE);

  expect(first.installId).toBe(second.installId);
});

test('gives each install its own id', async () => {
  const [first] = await getResentReports([new Error()], NETWORK_FAILURE);
  const [second] = await getResentReports([new Error()], NETWORK_FAILURE);

  expect(first.installId).not.toBe(second.installId);
});

test('resolves when storage fails', async () => {
  const services = createFakeServices();
  services.keyValueStorage.setItem = () => Promise.reject(new Error('Disk full'));

  await expect(createCrashReporter(services).reportError(new Error())).resolves.toBeUndefined();
});
