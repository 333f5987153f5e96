from dev.seed.context import CURRENCY, TIME_ZONE, SeedContext
from lapel.organization.service import get_organization

INTEREST_TAGS = [
    "finance",
    "risk",
    "audit",
    "careers",
    "treasury",
    "tax",
    "technology",
    "sustainability",
    "leadership",
    "mentoring",
]


async def seed_organization(seed: SeedContext) -> None:
    organization = await get_organization(seed.db)
    organization.name = "Society of Finance Professionals"
    organization.timezone = TIME_ZONE.key
    organization.currency = CURRENCY
    organization.support_email = "office@example.org"
    organization.terms_url = "https://example.org/terms"
    organization.privacy_url = "https://example.org/privacy"
    organization.payment_instructions = (
        "Pay by bank transfer to Keel Bank, account 0048 2215 90, or mail a check to "
        "48 Exchange Place, Boston, MA 02109. Quote your reference."
    )
    organization.interest_tags = INTEREST_TAGS
