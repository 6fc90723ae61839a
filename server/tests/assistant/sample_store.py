"""A store directory with awkward names, on Wednesday 13 January 2027."""

from datetime import date
from uuid import UUID

from salonside.assistant.parser import parse_question
from salonside.assistant.query import Entity, EntityType, QuestionContext
from salonside.core.periods import PayPeriodType, StoreCalendar

TODAY = date(2027, 1, 13)
CALENDAR = StoreCalendar(0, PayPeriodType.BIWEEKLY, date(2027, 1, 4))

NAMES = {
    EntityType.EMPLOYEE: (
        "Maya Chen, Jordan Lee, Jordan Blake, Priya Patel, Luis Ortega, Hana Sato, Dana Reyes, "
        "May Nguyen, Will Turner, Mark Day, Zoë Dubois, José Álvarez, Mary-Kate O'Neil"
    ),
    EntityType.PRODUCT: (
        "Balayage, Women's Haircut, Men's Haircut, Blowout, Root Touch-Up, Keratin Treatment, "
        "Gel Manicure, Spa Pedicure, Signature Facial, Deep Tissue Massage 60 min, Brow Wax, "
        "Lash Lift, Argan Oil, Repair Shampoo, Dry Shampoo, Leave-In Conditioner, Top Coat"
    ),
    EntityType.CATEGORY: "Hair, Color, Nails, Skin Care, Retail",
}
DIRECTORY = tuple(
    Entity(
        type=entity_type,
        name=name,
        id=None if entity_type is EntityType.CATEGORY else UUID(bytes=name.encode().ljust(16)[:16]),
    )
    for entity_type, names in NAMES.items()
    for name in names.split(", ")
)


def create_context(previous_query=None):
    return QuestionContext(DIRECTORY, TODAY, CALENDAR, previous_query)


def parse_conversation(*questions):
    """Parse each question with the previous query as context, and return the last query."""
    query = None
    for question in questions:
        query = parse_question(question, create_context(query))
    return query
