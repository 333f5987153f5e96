from lapel.schemas import ResponseSchema


class OrganizationDetail(ResponseSchema):
    name: str
    logo_url: str | None
    timezone: str
    currency: str
    support_email: str | None
    terms_url: str | None
    privacy_url: str | None
    interest_tags: list[str]
    public_url: str
    accepts_cards: bool
    accepts_invoices: bool
