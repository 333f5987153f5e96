from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from lapel.database import Base, CreatedAt, PrimaryKey


class Image(Base):
    __tablename__ = "images"

    id: Mapped[PrimaryKey]
    # No foreign key: `users` references this table.
    uploader_id: Mapped[UUID] = mapped_column(index=True)
    is_public: Mapped[bool]
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[CreatedAt]


class FileDeletion(Base):
    """A directory to delete once the transaction that dropped its last reference has committed."""

    __tablename__ = "file_deletions"

    id: Mapped[PrimaryKey]
    relative_path: Mapped[str]
