from salonside.core.errors import ApiError, ConflictError
from salonside.models.receipts import Receipt, ReceiptStatus


class ReceiptStatusError(ConflictError):
    code = "receipt_status"


class StaleReceiptError(ConflictError):
    code = "stale_version"

    def __init__(self, *, sent_version: int, current_version: int) -> None:
        super().__init__(f"version is {sent_version}; the receipt is at version {current_version}")


class UnchangedReceiptError(ApiError):
    status_code = 422
    code = "no_changes"

    def __init__(self) -> None:
        super().__init__("employeeId, lines, discount and payments equal the stored values")


def require_status(receipt: Receipt, *expected_statuses: ReceiptStatus) -> None:
    if receipt.status not in expected_statuses:
        raise ReceiptStatusError(
            f"Receipt {receipt.id} is {receipt.status}; expected {' or '.join(expected_statuses)}",
            details={"status": receipt.status},
        )
