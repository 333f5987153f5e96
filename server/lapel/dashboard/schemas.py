from datetime import date
from enum import StrEnum

from pydantic import Field

from lapel.events.schemas import EventSummary
from lapel.schemas import ResponseSchema


class SetupStep(StrEnum):
    PROFILE = "profile"
    SUPPORT = "support"
    PAYMENTS = "payments"
    INTERESTS = "interests"
    TIERS = "tiers"
    MEMBERS = "members"
    EVENTS = "events"


class MonthlyValue(ResponseSchema):
    month: date = Field(description="The first day of the month.")
    value: int


class MemberStatistics(ResponseSchema):
    active_count: int
    new_count: int
    grace_count: int
    renewal_rate: float | None = Field(description="From 0 to 1. Null if no renewal was due.")
    renewals_due: list[MonthlyValue]


class CurrencyAmount(ResponseSchema):
    currency: str
    amount_cents: int


class CurrencyRevenue(ResponseSchema):
    """Payments less refunds in one currency."""

    currency: str
    dues_cents: int
    ticket_cents: int
    monthly_cents: list[MonthlyValue]


class EventSales(EventSummary):
    sold_count: int
    capacity: int
    ticket_count: int
    checked_in_count: int


class Dashboard(ResponseSchema):
    members: MemberStatistics
    revenue: list[CurrencyRevenue]
    events: list[EventSales]
    remaining_setup_steps: list[SetupStep]
