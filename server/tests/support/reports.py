"""Reading reports in tests. The default range is the current week, 4 to 10 January."""

from tests.support.salon import read_json


async def request_report(manager, report_type, start="2027-01-04", end="2027-01-10", **query):
    params = {"startDate": start, "endDate": end} | query
    return await manager.client.get(f"/reports/{report_type}", params=params)


async def get_report(manager, report_type, *dates):
    return read_json(await request_report(manager, report_type, *dates))


def get_column(report, key):
    return {row["label"]: row["values"][key] for row in report["rows"]}
