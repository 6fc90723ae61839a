from dataclasses import replace

import pytest

from salonside.core.database import create_database_engine, create_session_factory
from salonside.jobs import JOB_INTERVALS, run_job


@pytest.fixture
def context_without_database(context, tmp_path):
    database_url = f"postgresql:///salonside?host={tmp_path}"
    engine = create_database_engine(
        context.settings.model_copy(update={"database_url": database_url})
    )
    return replace(context, session_factory=create_session_factory(engine))


@pytest.mark.parametrize("job", JOB_INTERVALS)
async def test_job_logs_one_line_when_the_database_is_down(job, context_without_database, caplog):
    await run_job(job, context_without_database)

    (line,) = caplog.text.splitlines()
    assert f"Job {job.__name__} was skipped: connection" in line
