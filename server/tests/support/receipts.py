"""Reading and correcting receipts in tests."""

from tests.support.salon import read_json, to_json_body


def build_edit_body(receipt, **changes):
    """Return an edit that keeps the values of `receipt`, apart from `changes`."""
    kept_keys = ("employeeId", "lines", "discount", "payments", "version")
    body = {key: receipt[key] for key in kept_keys} | {"reason": "Rung wrong"}
    return body | to_json_body(**changes)


def pay_by_card(amount, **values):
    return [{"method": "card", "amount": amount, **values}]


async def get_receipt(person, receipt):
    return read_json(await person.client.get(f"/receipts/{receipt['id']}"))


async def put_edit(manager, receipt, **changes):
    body = build_edit_body(receipt, **changes)
    return await manager.client.put(f"/receipts/{receipt['id']}", json=body)


async def post_void(manager, receipt, reason="Rung twice"):
    return await manager.client.post(f"/receipts/{receipt['id']}/void", json={"reason": reason})


async def post_decision(manager, approval, decision, note=None):
    body = {"decision": decision, "note": note}
    return await manager.client.post(f"/approvals/{approval['id']}/decision", json=body)
