"""Contact details and team messages."""

from datetime import time, timedelta

import time_machine

from dev.seed.salon import Salon, get_seed_id
from salonside.access.people import get_user
from salonside.account.profile import update_profile
from salonside.account.schemas import ProfileUpdate
from salonside.team.messages import send_message
from salonside.team.schemas import TeamMessageCreate

PROFILES_BY_USERNAME = {
    "dana": ProfileUpdate(phone="(718) 555-0110", alert_email="dana@example.com"),
    "marcus": ProfileUpdate(phone="(718) 555-0114"),
    "maya": ProfileUpdate(
        phone="(718) 555-0142", address="48 Linden Street, Apt 3\nBrooklyn, NY 11221"
    ),
    "jordan": ProfileUpdate(phone="(347) 555-0167", address="210 Court Street\nBrooklyn, NY 11201"),
    "priya": ProfileUpdate(phone="(917) 555-0129"),
    "hana": ProfileUpdate(phone="(646) 555-0183"),
}

# Each entry is the author's username, the age in days and the text.
MESSAGES = [
    ("dana", 12, "The new color line has arrived. Swatch books are in the back room."),
    ("marcus", 5, "Please remember to clock out before you leave, so payroll closes on time."),
    ("dana", 1, "Thank you all for a great week! Team breakfast is on us this Saturday at 8:15."),
]
MESSAGE_TIME = time(8, 40)


async def seed_team(salon: Salon) -> None:
    await _seed_profiles(salon)
    await _seed_messages(salon)


async def _seed_profiles(salon: Salon) -> None:
    for username, profile in PROFILES_BY_USERNAME.items():
        caller = salon.get_caller(username)
        user = await get_user(salon.session, salon.store.id, caller.id)
        if user.active and user.phone is None:
            await update_profile(salon.session, caller, profile)


async def _seed_messages(salon: Salon) -> None:
    for index, (username, age_days, text) in enumerate(MESSAGES):
        sent_at = salon.store.to_instant(salon.today - timedelta(days=age_days), MESSAGE_TIME)
        values = TeamMessageCreate(id=get_seed_id("message", index), text=text)
        with time_machine.travel(sent_at):
            await send_message(salon.session, salon.get_caller(username), values)
