from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from salonside.access.dependencies import ManagerDep, RegisterStoreDep
from salonside.access.people import list_active_users
from salonside.auth.schemas import RegisterUserRead
from salonside.core.dependencies import ContextDep, SessionDep
from salonside.core.pagination import PageQuery
from salonside.core.schemas import Page
from salonside.team import employees, messages, roster, salary_groups
from salonside.team.schemas import (
    EmployeeCreate,
    EmployeeRead,
    EmployeeUpdate,
    SalaryGroupCreate,
    SalaryGroupRead,
    SalaryGroupUpdate,
    TeamMessageCreate,
    TeamMessageRead,
)

router = APIRouter(tags=["team"])


@router.get("/employees")
async def list_employees(session: SessionDep, manager: ManagerDep) -> Page[EmployeeRead]:
    return Page(items=await roster.list_employees(session, manager.store))


@router.post("/employees")
async def create_employee(
    session: SessionDep, context: ContextDep, manager: ManagerDep, body: EmployeeCreate
) -> EmployeeRead:
    user = await employees.create_employee(session, context.settings, manager.store, body)
    return (await roster.describe_employees(session, manager.store, [user]))[0]


@router.patch("/employees/{user_id}")
async def update_employee(
    session: SessionDep,
    context: ContextDep,
    manager: ManagerDep,
    user_id: UUID,
    body: EmployeeUpdate,
) -> EmployeeRead:
    user = await employees.update_employee(session, context.settings, manager.store, user_id, body)
    return (await roster.describe_employees(session, manager.store, [user]))[0]


@router.get("/register/employees")
async def list_register_employees(
    session: SessionDep, store: RegisterStoreDep
) -> Page[RegisterUserRead]:
    users = await list_active_users(session, store.id)
    return Page(items=[RegisterUserRead.model_validate(user) for user in users])


@router.get("/salary-groups")
async def list_salary_groups(session: SessionDep, manager: ManagerDep) -> Page[SalaryGroupRead]:
    return Page(items=await salary_groups.list_salary_groups(session, manager.store))


@router.post("/salary-groups")
async def create_salary_group(
    session: SessionDep, manager: ManagerDep, body: SalaryGroupCreate
) -> SalaryGroupRead:
    return await salary_groups.create_salary_group(session, manager.store, body)


@router.patch("/salary-groups/{group_id}")
async def update_salary_group(
    session: SessionDep, manager: ManagerDep, group_id: UUID, body: SalaryGroupUpdate
) -> SalaryGroupRead:
    return await salary_groups.update_salary_group(session, manager.store, group_id, body)


@router.get("/messages")
async def list_team_messages(
    session: SessionDep, manager: ManagerDep, query: Annotated[PageQuery, Query()]
) -> Page[TeamMessageRead]:
    return await messages.list_messages(session, manager, query)


@router.post("/messages")
async def send_team_message(
    session: SessionDep, manager: ManagerDep, body: TeamMessageCreate
) -> TeamMessageRead:
    return await messages.send_message(session, manager, body)
