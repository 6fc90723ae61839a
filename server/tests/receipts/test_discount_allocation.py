from decimal import Decimal
from fractions import Fraction

from hypothesis import given
from hypothesis import strategies as st

from salonside.receipts.pricing import allocate_discount

CENT = Decimal("0.01")


@st.composite
def discounted_lines(draw):
    """A discount and line subtotals, at least one of which is not zero."""
    cents = draw(st.lists(st.integers(0, 10_000_000), min_size=1, max_size=12).filter(any))
    return draw(st.integers(0, sum(cents))) * CENT, [amount * CENT for amount in cents]


@given(discounted_lines())
def test_shares_sum_to_the_discount(case):
    discount, subtotals = case

    assert sum(allocate_discount(discount, subtotals, "USD")) == discount


@given(discounted_lines())
def test_no_share_exceeds_its_line(case):
    discount, subtotals = case

    shares = allocate_discount(discount, subtotals, "USD")

    assert all(0 <= share <= subtotal for share, subtotal in zip(shares, subtotals, strict=True))


@given(discounted_lines())
def test_each_share_is_within_a_cent_of_its_proportion(case):
    discount, subtotals = case

    shares = allocate_discount(discount, subtotals, "USD")

    for share, subtotal in zip(shares, subtotals, strict=True):
        exact_share = Fraction(discount) * Fraction(subtotal) / Fraction(sum(subtotals))
        assert abs(Fraction(share) - exact_share) < Fraction(CENT)


@given(discount_cents=st.integers(0, 3000), line_count=st.integers(1, 12))
def test_ties_go_to_the_earlier_line(discount_cents, line_count):
    shares = allocate_discount(discount_cents * CENT, [Decimal("30.00")] * line_count, "USD")

    assert shares == sorted(shares, reverse=True)


def test_spare_cent_goes_to_the_largest_remainder():
    shares = allocate_discount(Decimal("1.00"), [Decimal("10.00"), Decimal("20.00")], "USD")

    assert shares == [Decimal("0.33"), Decimal("0.67")]


def test_free_lines_without_a_discount_get_zero_shares():
    assert allocate_discount(Decimal(0), [Decimal(0), Decimal(0)], "USD") == [0, 0]
