import pytest

from tests.support.salon import create_id, read_json

RULE = {
    "name": "Winter goal",
    "metric": "sales",
    "target": "300",
    "amount": "50",
    "start": "2027-01-01",
    "end": "2027-01-15",
    "appliesTo": [],
}


@pytest.fixture
async def haircut(salon):
    return await salon.create_product(price="100.00")


@pytest.fixture
def post_rule(manager):
    """By default 50.00 for 300.00 of sales from 1 to 15 January."""
    return lambda **values: manager.client.post(
        "/bonus-rules", json={"id": create_id()} | RULE | values
    )


@pytest.fixture
def create_rule(post_rule):
    async def create(**values):
        return read_json(await post_rule(**values))

    return create


@pytest.fixture
def update_rule(manager):
    async def update(rule, **values):
        return read_json(await manager.client.put(f"/bonus-rules/{rule['id']}", json=rule | values))

    return update
