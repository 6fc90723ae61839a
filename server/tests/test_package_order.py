"""Imports point one way, so the packages have no cycle."""

import re
from pathlib import Path

SOURCE_DIRECTORY = Path(__file__).parents[1] / "salonside"
PACKAGE_ORDER = [
    *("core", "models", "web", "access", "realtime", "operations", "notifications", "stores"),
    *("auth", "catalog", "pay", "timecards", "bonuses", "receipts", "approvals", "schedule"),
    *("time_off", "team", "today", "payroll", "reports", "assistant", "account"),
]
FASTAPI_MODULE_PATTERN = re.compile(r"^web/|(routes|dependencies)\.py$")


def read_package_modules():
    paths = SOURCE_DIRECTORY.glob("*/**/*.py")
    return {path.relative_to(SOURCE_DIRECTORY): path.read_text("utf-8") for path in paths}


def test_package_imports_only_earlier_packages():
    violations = [
        f"{path} imports {imported}"
        for path, source in read_package_modules().items()
        for imported in re.findall(r"^\s*(?:from|import) salonside\.(\w+)", source, re.MULTILINE)
        if PACKAGE_ORDER.index(imported) > PACKAGE_ORDER.index(path.parts[0])
    ]

    assert violations == []


def test_services_do_not_import_fastapi():
    violations = [
        path
        for path, source in read_package_modules().items()
        if re.search(r"^from (fastapi|starlette)", source, re.MULTILINE)
        and not FASTAPI_MODULE_PATTERN.search(path.as_posix())
    ]

    assert violations == []
