from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from salonside.access.dependencies import CallerDep, ManagerDep
from salonside.bonuses import queries, rules
from salonside.bonuses.schemas import (
    BonusAwardRead,
    BonusRuleCreate,
    BonusRuleDetailRead,
    BonusRuleQuery,
    BonusRuleRead,
    BonusRuleWrite,
    OwnBonusesRead,
)
from salonside.core.dependencies import SessionDep
from salonside.core.pagination import PageQuery
from salonside.core.schemas import Page

router = APIRouter(tags=["bonuses"])


@router.get("/bonuses")
async def get_own_bonuses(session: SessionDep, caller: CallerDep) -> OwnBonusesRead:
    return await queries.get_own_bonuses(session, caller.store, caller.id)


@router.get("/bonuses/awards")
async def list_own_bonus_awards(
    session: SessionDep, caller: CallerDep, query: Annotated[PageQuery, Query()]
) -> Page[BonusAwardRead]:
    return await queries.list_own_awards(session, caller.id, query)


@router.get("/bonus-rules")
async def list_bonus_rules(
    session: SessionDep, manager: ManagerDep, query: Annotated[BonusRuleQuery, Query()]
) -> Page[BonusRuleRead]:
    return await queries.list_rules(session, manager.store, query)


@router.post("/bonus-rules")
async def create_bonus_rule(
    session: SessionDep, manager: ManagerDep, body: BonusRuleCreate
) -> BonusRuleRead:
    rule = await rules.create_rule(session, manager.store, body)
    return BonusRuleRead.from_rule(rule, manager.store.get_today())


@router.get("/bonus-rules/{rule_id}")
async def get_bonus_rule(
    session: SessionDep, manager: ManagerDep, rule_id: UUID
) -> BonusRuleDetailRead:
    rule = await rules.get_rule(session, manager.store.id, rule_id)
    return (await queries.get_rule_details(session, manager.store, [rule]))[0]


@router.put("/bonus-rules/{rule_id}")
async def update_bonus_rule(
    session: SessionDep, manager: ManagerDep, rule_id: UUID, body: BonusRuleWrite
) -> BonusRuleRead:
    rule = await rules.update_rule(session, manager.store, rule_id, body)
    return BonusRuleRead.from_rule(rule, manager.store.get_today())


@router.post("/bonus-rules/{rule_id}/end")
async def end_bonus_rule(session: SessionDep, manager: ManagerDep, rule_id: UUID) -> BonusRuleRead:
    """Makes today the last day that counts."""
    rule = await rules.end_rule(session, manager.store, rule_id)
    return BonusRuleRead.from_rule(rule, manager.store.get_today())


@router.delete("/bonus-rules/{rule_id}", status_code=204)
async def delete_bonus_rule(session: SessionDep, manager: ManagerDep, rule_id: UUID) -> None:
    """Only a rule that nobody has earned can be deleted."""
    await rules.delete_rule(session, manager.store, rule_id)
