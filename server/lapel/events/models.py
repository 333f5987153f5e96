from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lapel.database import Base, CreatedAt, EmptyText, FalseByDefault, PrimaryKey, TextArray
from lapel.search import create_search_column


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", name="ends_after_start"),
        Index(None, "starts_at", "id"),
    )

    id: Mapped[PrimaryKey]
    title: Mapped[str]
    description: Mapped[EmptyText]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime] = mapped_column(index=True)
    timezone: Mapped[str]
    venue_name: Mapped[str]
    venue_address: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    tags: Mapped[TextArray]
    cover_image_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("images.id", ondelete="SET NULL"), index=True
    )
    published: Mapped[FalseByDefault]
    allows_invoice: Mapped[FalseByDefault]
    # Last moment for transfers and free cancellations. Null means `starts_at`.
    change_deadline: Mapped[datetime | None]
    # Last moment for a buyer to cancel a paid seat. Null means that only staff can refund.
    refund_deadline: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
    search_vector: Mapped[str] = create_search_column(
        "title", "description", "venue_name", "join_words(tags)"
    )

    ticket_types: Mapped[list["TicketType"]] = relationship(
        lazy="raise", order_by="TicketType.created_at", passive_deletes="all"
    )


class TicketType(Base):
    __tablename__ = "ticket_types"
    __table_args__ = (CheckConstraint("sold BETWEEN 0 AND capacity", name="sold_within_capacity"),)

    id: Mapped[PrimaryKey]
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    price_cents: Mapped[int]
    currency: Mapped[str]
    capacity: Mapped[int]
    # Seats that are held, offered to the waitlist or confirmed.
    sold: Mapped[int] = mapped_column(default=0, server_default="0")
    member_only: Mapped[FalseByDefault]
    sales_start_at: Mapped[datetime | None]
    sales_end_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]


class AgendaSession(Base):
    __tablename__ = "agenda_sessions"
    __table_args__ = (UniqueConstraint("event_id", "import_key"),)

    id: Mapped[PrimaryKey]
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    title: Mapped[str]
    description: Mapped[EmptyText]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    room: Mapped[EmptyText]
    # Identifies the session in a revised import file.
    import_key: Mapped[str | None]


class Speaker(Base):
    __tablename__ = "speakers"
    __table_args__ = (UniqueConstraint("event_id", "import_key"),)

    id: Mapped[PrimaryKey]
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"))
    name: Mapped[str]
    title: Mapped[str | None]
    company: Mapped[str | None]
    bio: Mapped[EmptyText]
    photo_image_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("images.id", ondelete="SET NULL"), index=True
    )
    import_key: Mapped[str | None]


class SessionSpeaker(Base):
    __tablename__ = "session_speakers"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("agenda_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    speaker_id: Mapped[UUID] = mapped_column(
        ForeignKey("speakers.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    position: Mapped[int]


class Presentation(Base):
    """A session's file. Its content never changes, so clients cache it by id."""

    __tablename__ = "presentations"

    id: Mapped[PrimaryKey]
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("agenda_sessions.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    mime_type: Mapped[str]
    file_extension: Mapped[str]
    # Zero for an Office file, which has no page images.
    page_count: Mapped[int]
    # What the viewer downloads: the page images, or the file itself if it has none.
    download_size_bytes: Mapped[int]
    created_at: Mapped[CreatedAt]


class SessionStar(Base):
    __tablename__ = "session_stars"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("agenda_sessions.id", ondelete="CASCADE"), primary_key=True, index=True
    )
