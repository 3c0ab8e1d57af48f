from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cropkin.core.database import Base


class CustomCrop(Base):
    """The owner's first spelling of a crop outside the catalog, which records use as its id."""

    __tablename__ = "custom_crops"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    normalized_name: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
