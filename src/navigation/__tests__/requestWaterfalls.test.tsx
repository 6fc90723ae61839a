import { approvalFixtures } from '../../../dev/fixtures/approvals.fixtures';
import { payFixtures } from '../../../dev/fixtures/pay.fixtures';
import { payrollFixtures } from '../../../dev/fixtures/payroll.fixtures';
import { teamFixtures } from '../../../dev/fixtures/team.fixtures';
import { advanceTime } from '../../../dev/testing/interactions';
import { readRoutes } from '../../../dev/testing/readRoutes';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { getStackRoutes } from '../routes';
import { TABS_BY_ROLE } from '../tabs';

const { id: employeeId } = teamFixtures.employees.maya;

const PARAMS_BY_SCREEN = {
  ApprovalDetail: { approvalId: approvalFixtures.pending.id },
  BonusRuleDetail: { ruleId: 'rule-1' },
  BonusRuleForm: { ruleId: 'rule-1' },
  EditReceipt: { receiptId: 'receipt-1' },
  EmployeeForm: { employeeId },
  LoginDetails: { employeeId, name: 'Maya Chen', username: 'maya' },
  PayBreakdown: { period: 'payPeriod' },
  PayDay: { selection: { period: 'payPeriod' }, day: payFixtures.breakdown.days[0].date },
  ProductForm: { productId: readRoutes['GET /products'].items[0].id },
  ReceiptDetail: { receiptId: 'receipt-1' },
  SalaryGroupForm: { groupId: teamFixtures.salaryGroups.frontDesk.id },
  TimecardDetail: { timecardId: payrollFixtures.timecards.items[0].id },
};

/** These forms open only from their record's screen, so the record is already in the cache. */
const CACHED_ROUTE_BY_SCREEN = {
  BonusRuleForm: 'GET /bonus-rules/:id',
  EditReceipt: 'GET /receipts/:id',
};

function listScreens(role) {
  const stackScreens = Object.entries(getStackRoutes(role)).map(([name, { component }]) => ({
    name,
    component,
  }));
  return [...TABS_BY_ROLE[role], ...stackScreens].map(screen => ({ ...screen, role }));
}

function holdResponses(cachedRoute) {
  let releaseResponses;
  const released = new Promise(resolve => {
    releaseResponses = resolve;
  });
  const routes = Object.fromEntries(
    Object.entries(readRoutes).map(([route, body]) => [
      route,
      route === cachedRoute ? body : () => released.then(() => body),
    ]),
  );
  return { routes, releaseResponses };
}

test.each([...listScreens('employee'), ...listScreens('manager')])(
  '$role $name sends every request before its first response',
  async ({ role, name, component: Screen }) => {
    const { routes, releaseResponses } = holdResponses(CACHED_ROUTE_BY_SCREEN[name]);
    const params = PARAMS_BY_SCREEN[name];
    const { requests, queryClient } = renderScreen(<Screen />, { role, params, routes });
    await advanceTime(1000);
    const initialRequestCount = requests.length;

    releaseResponses();
    await advanceTime(1000);

    expect(requests.slice(initialRequestCount)).toEqual([]);
    // A route missing from `readRoutes` fails, which would hide the requests that depend on it.
    const queries = queryClient.getQueryCache().getAll();
    expect(queries.flatMap(query => query.state.error ?? [])).toEqual([]);
  },
);
