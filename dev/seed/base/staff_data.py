"""The seeded salon's salary groups and working patterns. Names and PINs are in testLogins.json."""

from dataclasses import dataclass


@dataclass(frozen=True)
class SalaryGroupData:
    name: str
    hourly_rate: int
    commission_pct: int


SENIOR_STYLIST = SalaryGroupData("Senior stylist", 18, 25)
STYLIST = SalaryGroupData("Stylist", 16, 20)
THERAPIST = SalaryGroupData("Therapist", 17, 25)
NAIL_TECH = SalaryGroupData("Nail tech", 16, 20)
FRONT_DESK = SalaryGroupData("Front desk", 17, 0)
MANAGER = SalaryGroupData("Manager", 26, 10)
SALARY_GROUPS = (SENIOR_STYLIST, STYLIST, THERAPIST, NAIL_TECH, FRONT_DESK, MANAGER)


@dataclass(frozen=True)
class Specialty:
    service_categories: tuple[str, ...]
    retail_categories: tuple[str, ...]
    sales_per_shift: int


CUT_AND_COLOR = Specialty(("Hair", "Color"), ("Hair care",), sales_per_shift=4)
CUT = Specialty(("Hair",), ("Hair care",), sales_per_shift=3)
MASSAGE = Specialty(("Massage",), ("Hand & body",), sales_per_shift=3)
SKIN = Specialty(("Skin",), ("Skin care",), sales_per_shift=3)
NAILS = Specialty(("Nails",), ("Hand & body",), sales_per_shift=4)
OCCASIONAL_COLOR = Specialty(("Color",), ("Hair care",), sales_per_shift=1)
RETAIL_ONLY = Specialty((), ("Hair care", "Skin care", "Hand & body"), sales_per_shift=1)

MON, TUE, WED, THU, FRI, SAT, SUN = range(7)


@dataclass(frozen=True)
class StaffMember:
    username: str
    salary_group: SalaryGroupData
    specialty: Specialty
    weekdays: tuple[int, ...]
    start_hour: int
    end_hour: int


STAFF = (
    StaffMember("maya", SENIOR_STYLIST, CUT_AND_COLOR, (MON, TUE, THU, FRI, SAT), 9, 16),
    StaffMember("jordan", SENIOR_STYLIST, CUT_AND_COLOR, (WED, THU, FRI, SAT, SUN), 11, 18),
    StaffMember("chloe", STYLIST, CUT, (MON, TUE, WED, SUN), 10, 17),
    StaffMember("priya", THERAPIST, MASSAGE, (MON, WED, FRI, SUN), 9, 15),
    StaffMember("tessa", THERAPIST, SKIN, (TUE, THU, SAT), 12, 19),
    StaffMember("hana", NAIL_TECH, NAILS, (TUE, WED, FRI, SAT, SUN), 10, 17),
    StaffMember("luis", FRONT_DESK, RETAIL_ONLY, (MON, THU, FRI, SAT, SUN), 12, 19),
    StaffMember("dana", MANAGER, OCCASIONAL_COLOR, (TUE, THU, SAT), 9, 17),
    StaffMember("marcus", MANAGER, RETAIL_ONLY, (MON, WED, FRI), 11, 19),
)
