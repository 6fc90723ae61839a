from decimal import Decimal

from salonside.core.errors import ApiError, ConflictError, InvalidFieldError
from salonside.models.receipts import Receipt, ReceiptStatus


class ExcessiveDiscountError(InvalidFieldError):
    code = "discount_exceeds_subtotal"

    def __init__(self, subtotal: Decimal) -> None:
        super().__init__("discount", f"Must not exceed the subtotal of {subtotal}")


class PaymentMismatchError(InvalidFieldError):
    code = "payments_mismatch"

    def __init__(self, *, paid_total: Decimal, total: Decimal) -> None:
        super().__init__("payments", f"The amounts sum to {paid_total}; the total is {total}")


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
