"""Check-in timers. The server holds the deadline, so a timer expires without the phone."""

from datetime import datetime
from uuid import UUID

from pydantic import RootModel
from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from nawe.alerts.models import EncryptedModel
from nawe.alerts.schemas.common import LocationFix
from nawe.alerts.schemas.phone import EarlierAccount
from nawe.check_ins.schemas import CheckInState
from nawe.database import Base
from nawe.encryption import EncryptedText

EarlierAccountList = RootModel[list[EarlierAccount]]


class CheckInTimer(Base):
    __tablename__ = "check_in_timers"
    __table_args__ = (
        Index(
            "uq_check_in_timers_running", "user_id", unique=True, postgresql_where=text("state = 'running'")
        ),
        Index(None, "state", "deadline_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    """Also the id of the alert that the timer raises."""
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    session_id: Mapped[UUID]
    state: Mapped[CheckInState]
    deadline_at: Mapped[datetime]
    note: Mapped[str] = mapped_column(EncryptedText)
    location: Mapped[LocationFix | None] = mapped_column(EncryptedModel(LocationFix))
    """`at` is on the server's clock."""
    earlier_accounts: Mapped[EarlierAccountList | None] = mapped_column(EncryptedModel(EarlierAccountList))
    has_alert: Mapped[bool] = mapped_column(default=False)
