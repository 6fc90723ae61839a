from salonside.operations.pruning import prune_old_rows
from tests.support.notifications import create_notification, list_notifications
from tests.support.salon import create_id


async def test_notifications_are_kept_for_90_days(context, employee, travel_to):
    await create_notification(context, employee, body="91 days old")
    travel_to("2027-01-10T18:00")
    await create_notification(context, employee, body="89 days old")
    travel_to("2027-04-09T18:00")

    await prune_old_rows(context)

    assert [item["body"] for item in await list_notifications(employee)] == ["89 days old"]


async def test_only_expired_sessions_are_deleted(context, salon, database, travel_to):
    travel_to("2028-01-09T18:00")
    await salon.sign_in("dana")

    await prune_old_rows(context)

    query = "SELECT count(*) FROM login_sessions WHERE store_id = %s"
    assert database.execute(query, [salon.id]).fetchone() == (1,)


async def test_old_crash_report_is_deleted(context, database, travel_to):
    report_id = create_id()
    database.execute(
        "INSERT INTO crash_reports (id, install_id, error_name, stack, app_version,"
        " operating_system, device_model, created_at)"
        " VALUES (%s, %s, 'Error', '', '1.0.0', 'iOS', 'iPhone', '2026-10-01')",
        [report_id, create_id()],
    )

    await prune_old_rows(context)

    assert database.execute("SELECT FROM crash_reports WHERE id = %s", [report_id]).rowcount == 0
