import { approvalFixtures } from '../fixtures/approvals.fixtures';
import { bonusFixtures } from '../fixtures/bonuses.fixtures';
import { productFixtures } from '../fixtures/catalog.fixtures';
import { notificationFixtures } from '../fixtures/notifications.fixtures';
import { payFixtures } from '../fixtures/pay.fixtures';
import { payrollFixtures } from '../fixtures/payroll.fixtures';
import { receiptFixtures } from '../fixtures/receipts.fixtures';
import { reportFixtures } from '../fixtures/reports.fixtures';
import {
  buildRequest,
  buildShift,
  buildUpcomingShift,
  buildWeek,
} from '../fixtures/schedule.fixtures';
import { teamFixtures, teamListRoutes } from '../fixtures/team.fixtures';
import { todayFixture } from '../fixtures/today.fixtures';

function createPage(...items: object[]): object {
  return { items, nextCursor: null };
}

/** A response for every request that a screen sends when it opens. */
export const readRoutes: Record<string, object> = {
  ...teamListRoutes,
  'GET /approvals': createPage(approvalFixtures.pending),
  'GET /approvals/pending-count': { count: 1 },
  'GET /approvals/:id': approvalFixtures.pending,
  'GET /assistant/turns': createPage(),
  'GET /bonus-rules': createPage(bonusFixtures.rules.sales),
  'GET /bonus-rules/:id': { rule: bonusFixtures.rules.sales, people: [], awardedTotal: '0.00' },
  'GET /bonuses': { active: [], earnedTotal: '275.00' },
  'GET /bonuses/awards': createPage(bonusFixtures.award),
  'GET /dashboard': payFixtures.dashboard,
  'GET /me/notification-preferences': { items: [] },
  'GET /messages': createPage(teamFixtures.message),
  'GET /notifications': createPage(notificationFixtures.message),
  'GET /notifications/unread-count': { count: 1 },
  'GET /pay-breakdown': payFixtures.breakdown,
  'GET /payroll': payrollFixtures.current,
  'GET /products': { items: Object.values(productFixtures) },
  'GET /receipts': { ...receiptFixtures.page, nextCursor: null },
  'GET /receipts/:id': receiptFixtures.detail,
  'GET /reports/:type': reportFixtures.sales,
  'GET /shifts': { items: [buildShift()] },
  'GET /shifts/upcoming': { items: [buildUpcomingShift()] },
  'GET /shifts/week': buildWeek(),
  'GET /time-off': createPage(buildRequest()),
  'GET /time-off/pending': { items: [buildRequest()] },
  'GET /timecards': payrollFixtures.timecards,
  'GET /today': todayFixture,
  'POST /receipts/:id/preview': receiptFixtures.preview,
};
