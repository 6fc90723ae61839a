from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from salonside.assistant.query import Intent
from salonside.core.field_types import CLEAN_TEXT, SINGLE_LINE, Timestamp
from salonside.core.schemas import ApiModel
from salonside.reports.schemas import ReportType

MAX_QUESTION_LENGTH = 500


class QuestionCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id returns its turn")
    question: Annotated[
        str, Field(min_length=1, max_length=MAX_QUESTION_LENGTH), SINGLE_LINE, CLEAN_TEXT
    ]


class AnswerSegment(ApiModel):
    text: str
    is_strong: bool


class AnswerRow(ApiModel):
    label: str
    value: str
    detail: str | None = None
    fraction: float | None = Field(default=None, description="The length of a bar, from 0 to 1")


class LinkedScreen(StrEnum):
    REPORT = "report"
    PAYROLL = "payroll"
    TIMECARDS = "timecards"
    SALES = "sales"
    VOIDS = "voids"
    SCHEDULE = "schedule"
    TIME_OFF = "timeOff"
    APPROVALS = "approvals"
    BONUSES = "bonuses"


class AnswerLink(ApiModel):
    """The screen that shows the figures of an answer."""

    screen: LinkedScreen
    report_type: ReportType | None = None
    start_date: date | None = None
    end_date: date | None = None
    user_id: UUID | None = None


class AnswerPresentation(ApiModel):
    segments: list[AnswerSegment] = Field(description="Joined, they equal `answer`")
    spoken_text: str = Field(description="`answer` with amounts and dates written for speech")
    rows: list[AnswerRow]
    omitted_row_count: int
    link: AnswerLink | None
    suggestions: list[str] = Field(description="Questions or replies to offer next")


class QueryRead(ApiModel):
    intent: Intent
    start_date: date | None
    end_date: date | None
    entity: str | None


class AssistantTurnRead(AnswerPresentation):
    id: UUID
    question: str
    answer: str
    query: QueryRead
    created_at: Timestamp
