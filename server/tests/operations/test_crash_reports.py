from tests.support.salon import create_id


def build_report(**values):
    report = {"id": create_id(), "installId": create_id(), "errorName": "TypeError"}
    report |= {"stack": "at render (index.bundle:1:200)", "appVersion": "1.0.0"}
    return report | {"operatingSystem": "iOS 19.1", "deviceModel": "iPhone 16"} | values


async def test_retried_report_is_stored_once(salon, database):
    report = build_report()

    for _ in range(2):
        await salon.anonymous.post("/crash-reports", json=report)

    rows = database.execute(
        "SELECT stack FROM crash_reports WHERE install_id = %s", [report["installId"]]
    )
    assert rows.fetchall() == [("at render (index.bundle:1:200)",)]


async def test_address_is_limited_to_20_reports_an_hour(salon):
    responses = [
        await salon.anonymous.post("/crash-reports", json=build_report()) for _ in range(21)
    ]

    assert [response.status_code for response in responses] == [204] * 20 + [429]


async def test_terminal_escape_sequence_is_refused(salon):
    response = await salon.anonymous.post("/crash-reports", json=build_report(stack="\x1b[2J"))

    assert response.status_code == 422
