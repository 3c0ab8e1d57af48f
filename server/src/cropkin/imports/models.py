from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Numeric, Uuid, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cropkin.accounts.models import User
from cropkin.core.database import Base


class Import(Base):
    """One imported file. Its activities carry its id in Activity.import_id."""

    __tablename__ = "imports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    file_name: Mapped[str]
    imported_count: Mapped[int]
    harvest_kg: Mapped[Decimal] = mapped_column(Numeric)
    first_date: Mapped[date]
    last_date: Mapped[date]
    created_plot_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # In a sheet with the same fingerprint, row_numbers (Row.key) are skipped whatever the options.
    table_fingerprint: Mapped[int] = mapped_column(BigInteger)
    row_numbers: Mapped[list[int]] = mapped_column(JSONB, deferred=True)
    # In any other table, each of these skips one row with the same values.
    row_fingerprints: Mapped[list[int]] = mapped_column(JSONB, deferred=True)
    # The same without defaults, to recognize a corrected file. Empty when nothing needs correcting.
    source_fingerprints: Mapped[list[int]] = mapped_column(JSONB, default=list, deferred=True)
