from dev.seed.accounts import read_people
from dev.seed.context import CURRENCY, SeedContext
from lapel.memberships.models import Benefit, BenefitIcon, Membership, MembershipTier

EVENT_PRICING = (BenefitIcon.TICKET, "Member event pricing", "Save on every summit and workshop")
LOUNGES = (BenefitIcon.BUILDING, "Partner lounges", "Show your card at the front desk")
LIBRARY = (
    BenefitIcon.PUBLICATION,
    "Research library",
    "Salary surveys, policy templates and benchmarks",
)
MENTORING = (BenefitIcon.PEOPLE, "Mentoring program", "Six months with a senior member")

PRICES_AND_BENEFITS_BY_TIER = {
    "Student": (3500, [EVENT_PRICING, MENTORING]),
    "Associate": (12000, [EVENT_PRICING, LIBRARY, MENTORING]),
    "Fellow": (18000, [EVENT_PRICING, LOUNGES, LIBRARY]),
}


async def seed_tiers(seed: SeedContext) -> None:
    for name, (price_cents, benefits) in PRICES_AND_BENEFITS_BY_TIER.items():
        seed.tiers[name] = MembershipTier(
            name=name,
            price_cents=price_cents,
            currency=CURRENCY,
            benefits=[
                Benefit(position=position, icon=icon, title=title, description=description)
                for position, (icon, title, description) in enumerate(benefits)
            ],
        )
    seed.db.add_all(seed.tiers.values())


def build_membership(seed: SeedContext, person: dict[str, str]) -> Membership:
    expiry = person["expires_in_days"]
    return Membership(
        user_id=seed.users[person["name"]].id,
        tier_id=seed.tiers[person["tier"]].id,
        member_number=person["member_number"],
        is_pending=expiry == "pending",
        start_date=None if expiry == "pending" else seed.get_date(-int(person["joined_days_ago"])),
        expiry_date=None if expiry in ("pending", "never") else seed.get_date(int(expiry)),
    )


async def seed_memberships(seed: SeedContext) -> None:
    seed.db.add_all(build_membership(seed, person) for person in read_people() if person["tier"])
