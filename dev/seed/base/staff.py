from decimal import Decimal

from dev.seed.base.staff_data import SALARY_GROUPS, STAFF
from dev.seed.salon import TEST_LOGINS, Salon, get_salary_group_id, get_user_id
from salonside.team.employees import create_employee
from salonside.team.salary_groups import create_salary_group
from salonside.team.schemas import EmployeeCreate, SalaryGroupCreate


async def seed_staff(salon: Salon) -> None:
    for group in SALARY_GROUPS:
        group_values = SalaryGroupCreate(
            id=get_salary_group_id(group.name),
            name=group.name,
            hourly_rate=Decimal(group.hourly_rate),
            commission_pct=Decimal(group.commission_pct),
        )
        await create_salary_group(salon.session, salon.store, group_values)

    for member in STAFF:
        employee_values = EmployeeCreate(
            id=get_user_id(member.username),
            username=member.username,
            salary_group_id=get_salary_group_id(member.salary_group.name),
            **TEST_LOGINS["accounts"][member.username],
        )
        await create_employee(salon.session, salon.settings, salon.store, employee_values)
