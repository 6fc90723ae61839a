from collections import defaultdict
from collections.abc import Iterable
from typing import TypeVar
from uuid import UUID

from salonside.models.schedule import Shift, TimeOffRequest

RecordT = TypeVar("RecordT", Shift, TimeOffRequest)


def group_by_user(records: Iterable[RecordT]) -> defaultdict[UUID, list[RecordT]]:
    records_by_user: defaultdict[UUID, list[RecordT]] = defaultdict(list)
    for record in records:
        records_by_user[record.user_id].append(record)
    return records_by_user
