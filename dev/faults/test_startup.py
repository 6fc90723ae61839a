import psycopg

from dev.faults.api_process import run_api_process
from dev.faults.polling import wait_until
from tests.support.salon import create_id


def test_missing_setting_stops_the_server_instead_of_restarting_its_workers(environment, tmp_path):
    with run_api_process(environment | {"PIN_PEPPER": ""}, tmp_path / "server.log") as api:
        api.process.wait(timeout=120)

    assert "Salonside cannot start: PIN_PEPPER is not set" in api.read_log()


async def test_starting_server_prunes_old_crash_reports(salon, cluster, environment, tmp_path):
    report = {"id": create_id(), "installId": create_id(), "errorName": "TypeError", "stack": "at"}
    report |= {"appVersion": "1.0.0", "operatingSystem": "Android 16", "deviceModel": "Pixel 9"}
    await salon.anonymous.post("/crash-reports", json=report)

    with psycopg.connect(cluster.database_url, autocommit=True) as connection:
        update = "UPDATE crash_reports SET created_at = now() - interval '91 days'"
        assert connection.execute(update).rowcount == 1
        with run_api_process(environment, tmp_path / "server.log"):
            await wait_until(lambda: connection.execute("SELECT FROM crash_reports").rowcount == 0)
