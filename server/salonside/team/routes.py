from fastapi import APIRouter

from salonside.access.dependencies import ManagerDep, RegisterStoreDep
from salonside.auth.schemas import RegisterUserRead
from salonside.core.dependencies import ContextDep, SessionDep
from salonside.core.schemas import Page
from salonside.team import employees, salary_groups
from salonside.team.schemas import EmployeeCreate, EmployeeRead, SalaryGroupCreate, SalaryGroupRead

router = APIRouter(tags=["team"])


@router.post("/employees")
async def create_employee(
    session: SessionDep, context: ContextDep, manager: ManagerDep, body: EmployeeCreate
) -> EmployeeRead:
    user = await employees.create_employee(session, context.settings, manager.store, body)
    return EmployeeRead.model_validate(user)


@router.post("/salary-groups")
async def create_salary_group(
    session: SessionDep, manager: ManagerDep, body: SalaryGroupCreate
) -> SalaryGroupRead:
    return await salary_groups.create_salary_group(session, manager.store, body)


@router.get("/register/employees")
async def list_register_employees(
    session: SessionDep, store: RegisterStoreDep
) -> Page[RegisterUserRead]:
    users = await employees.list_active_users(session, store.id)
    return Page(items=[RegisterUserRead.model_validate(user) for user in users])
