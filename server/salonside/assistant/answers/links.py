"""Chooses the screen that shows the figures of an answer."""

from salonside.assistant.answers.answer import AnswerContext, get_date_range
from salonside.assistant.answers.filters import get_item_label, list_payment_methods
from salonside.assistant.answers.metrics import get_metric
from salonside.assistant.query import EntityType, Metric, Query
from salonside.assistant.schemas import AnswerLink, LinkedScreen
from salonside.reports.schemas import ReportType

_STAFF_HOURS_METRICS = (Metric.SALES, Metric.RECEIPT_COUNT, Metric.AVERAGE_TICKET, Metric.HOURS)
_STORE_REPORT_TYPES = {
    Metric.QUANTITY: ReportType.PRODUCTS,
    Metric.TIPS: ReportType.PAYMENTS,
    Metric.HOURS: ReportType.STAFF_HOURS,
    Metric.PROFIT: ReportType.PROFIT_AND_LOSS,
}


def create_report_link(context: AnswerContext, query: Query, report_type: ReportType) -> AnswerLink:
    date_range = get_date_range(query)
    return AnswerLink(
        screen=LinkedScreen.REPORT,
        report_type=report_type,
        start_date=date_range.start_date,
        end_date=min(date_range.end_date, context.today),
    )


def create_receipts_link(context: AnswerContext, query: Query) -> AnswerLink:
    date_range = get_date_range(query)
    is_about_voids = query.metric is Metric.VOIDS
    return AnswerLink(
        screen=LinkedScreen.VOIDS if is_about_voids else LinkedScreen.SALES,
        start_date=date_range.start_date,
        end_date=min(date_range.end_date, context.today),
        user_id=query.employee_id,
    )


def create_breakdown_link(
    context: AnswerContext, query: Query, report_type: ReportType
) -> AnswerLink:
    """Reports cover the whole store, so an employee's breakdown links to their receipts."""
    if query.employee:
        return create_receipts_link(context, query)
    return create_report_link(context, query, report_type)


def create_metric_link(
    context: AnswerContext, query: Query, *, is_by_employee: bool = False
) -> AnswerLink:
    """Where no report has an employee's figure, link to the receipts that it adds up."""
    metric, date_range = get_metric(query), get_date_range(query)
    is_by_employee = is_by_employee or query.employee is not None
    if metric in (Metric.PAY, Metric.COMMISSION):
        if date_range == context.store.calendar.get_pay_period_range(date_range.start_date):
            return AnswerLink(screen=LinkedScreen.PAYROLL, start_date=date_range.start_date)
        return create_report_link(context, query, ReportType.PAYROLL)
    if is_by_employee and metric is Metric.TIPS and not list_payment_methods(query):
        return create_report_link(context, query, ReportType.PAYROLL)
    has_filter = bool(get_item_label(query) or query.qualifiers)
    if is_by_employee and metric in _STAFF_HOURS_METRICS and not has_filter:
        return create_report_link(context, query, ReportType.STAFF_HOURS)
    if query.employee or metric is Metric.VOIDS:
        return create_receipts_link(context, query)

    if query.item and query.item.type is EntityType.CATEGORY:
        return create_report_link(context, query, ReportType.CATEGORIES)
    if get_item_label(query):
        return create_report_link(context, query, ReportType.PRODUCTS)
    return create_report_link(context, query, _STORE_REPORT_TYPES.get(metric, ReportType.SALES))
