from dev.faults.api_process import run_api_process


def test_missing_setting_stops_the_server_instead_of_restarting_its_workers(environment, tmp_path):
    with run_api_process(environment | {"PIN_PEPPER": ""}, tmp_path / "server.log") as api:
        api.process.wait(timeout=60)

    assert "Salonside cannot start: PIN_PEPPER is not set" in api.read_log()
