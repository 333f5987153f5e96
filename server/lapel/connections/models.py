from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lapel.accounts.models import User
from lapel.database import Base, CreatedAt, EmptyText, FalseByDefault, PrimaryKey, TextArray
from lapel.events.models import Event
from lapel.search import create_search_column


class Connection(Base):
    """One entry of the owner's contact list. The contact does not see it."""

    __tablename__ = "connections"
    __table_args__ = (
        UniqueConstraint("owner_id", "contact_user_id"),
        CheckConstraint("owner_id <> contact_user_id", name="distinct_users"),
    )

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    contact_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The owner scanned or opened the contact's card, which reveals email and phone.
    has_card: Mapped[FalseByDefault]
    notes: Mapped[EmptyText]
    tags: Mapped[TextArray]
    met_at_event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("events.id", ondelete="SET NULL"), index=True
    )
    follow_up_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
    search_vector: Mapped[str] = create_search_column("notes", "join_words(tags)")

    contact: Mapped[User] = relationship(lazy="raise", foreign_keys=contact_user_id)
    met_at_event: Mapped[Event | None] = relationship(lazy="raise")


WORD_PREFIXES = func.expand_prefixes(User.search_vector)
# Omits the first word of the name. The constants are inline, so that a query matches the index.
LATER_WORD_PREFIXES = func.expand_prefixes(
    func.ts_delete(User.search_vector, func.split_part(User.sort_name, text("' '"), text("1")))
)

# Both are partial, so that imported members, who start hidden, cost no index writes or reads.
Index("ix_users_directory_order", User.sort_name, User.id, postgresql_where="directory_visible")
Index(
    "ix_users_directory_search",
    WORD_PREFIXES,
    LATER_WORD_PREFIXES,
    User.interests,
    postgresql_using="gin",
    postgresql_where="directory_visible",
    # Every search would otherwise read the whole list of pending entries.
    postgresql_with={"fastupdate": "off"},
)
