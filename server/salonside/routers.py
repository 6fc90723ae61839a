"""Every router that the app serves."""

from salonside.account.routes import router as account_router
from salonside.approvals.routes import router as approvals_router
from salonside.assistant.routes import router as assistant_router
from salonside.auth.routes import router as auth_router
from salonside.bonuses.routes import router as bonuses_router
from salonside.catalog.routes import router as catalog_router
from salonside.notifications.routes import router as notifications_router
from salonside.operations.routes import router as operations_router
from salonside.pay.routes import router as pay_router
from salonside.payroll.routes import router as payroll_router
from salonside.realtime.routes import router as realtime_router
from salonside.receipts.routes import router as receipts_router
from salonside.reports.routes import router as reports_router
from salonside.schedule.routes import router as schedule_router
from salonside.stores.routes import router as stores_router
from salonside.team.routes import router as team_router
from salonside.time_off.routes import router as time_off_router
from salonside.timecards.routes import router as timecards_router
from salonside.today.routes import router as today_router

# FastAPI tries the routes in order, so the routers with the most traffic come first.
ROUTERS = [
    receipts_router,
    pay_router,
    today_router,
    notifications_router,
    approvals_router,
    schedule_router,
    bonuses_router,
    account_router,
    assistant_router,
    auth_router,
    catalog_router,
    operations_router,
    payroll_router,
    realtime_router,
    reports_router,
    stores_router,
    team_router,
    time_off_router,
    timecards_router,
]
