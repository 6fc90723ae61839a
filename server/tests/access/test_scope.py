"""The role that a session's transactions run under."""

import pytest
from sqlalchemy import text

from salonside.access.login_sessions import authenticate_token
from salonside.core.errors import UnauthorizedError
from salonside.core.row_security import AccessScope, DatabaseRole, restrict_session, run_as_owner

SELECT_SCOPE = text(
    "SELECT current_setting('role'), current_setting('salonside.store_id'),"
    " current_setting('salonside.user_id')"
)


@pytest.fixture
async def session(context, salon):
    async with context.session_factory() as session:
        await restrict_session(session, AccessScope(DatabaseRole.EMPLOYEE, salon.store.id))
        yield session


async def get_role(session):
    return await session.scalar(text("SELECT current_setting('role')"))


@pytest.mark.parametrize("role", ["employee", "manager"])
async def test_authentication_applies_the_role_store_and_user_of_the_caller(context, salon, role):
    person = await salon.create_employee(role=role)

    async with context.session_factory() as session:
        await authenticate_token(session, context.settings, person.token)
        scope = (await session.exec(SELECT_SCOPE)).one()

    assert scope == (f"salonside_{role}", salon.id, person.id)


async def test_role_of_an_authenticated_session_survives_a_commit(context, employee):
    async with context.session_factory() as session:
        await authenticate_token(session, context.settings, employee.token)
        await session.commit()

        assert await get_role(session) == "salonside_employee"


async def test_revoked_token_applies_no_role(context, employee):
    await employee.client.post("/auth/logout")

    async with context.session_factory() as session:
        with pytest.raises(UnauthorizedError):
            await authenticate_token(session, context.settings, employee.token)

        assert await get_role(session) == "none"


@pytest.mark.parametrize("ending", ["commit", "rollback"])
async def test_next_session_on_the_same_connection_has_no_scope(app, context, employee, ending):
    async with app.state.engine.connect() as connection:
        async with context.session_factory(bind=connection) as session:
            await authenticate_token(session, context.settings, employee.token)
            await getattr(session, ending)()
        async with context.session_factory(bind=connection) as next_session:
            scope = (await next_session.exec(SELECT_SCOPE)).one()

    assert scope == ("none", "", "")


async def test_role_survives_a_commit(session):
    await get_role(session)

    await session.commit()

    assert await get_role(session) == "salonside_employee"


async def test_owner_access_ends_with_its_block(session):
    async with run_as_owner(session):
        assert await get_role(session) == "none"

    assert await get_role(session) == "salonside_employee"


async def test_owner_access_ends_when_its_block_raises(session):
    with pytest.raises(ZeroDivisionError):  # noqa: PT012 - the block is what is tested.
        async with run_as_owner(session):
            await get_role(session)
            raise ZeroDivisionError

    assert await get_role(session) == "salonside_employee"
