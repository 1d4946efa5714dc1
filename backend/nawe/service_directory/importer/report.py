"""The outcome of one import."""

from dataclasses import dataclass, field

from nawe.service_directory.importer.tables import TableRow


@dataclass
class ImportReport:
    added_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    skipped_count: int = 0
    messages: list[str] = field(default_factory=list)

    @property
    def accepted_count(self) -> int:
        return self.added_count + self.updated_count + self.unchanged_count

    def record_skip(self, row: TableRow, reason: str) -> None:
        self.skipped_count += 1
        self._add_message("skipped", row, reason)

    def record_warning(self, row: TableRow, reason: str) -> None:
        self._add_message("warning", row, reason)

    def _add_message(self, label: str, row: TableRow, reason: str) -> None:
        self.messages.append(f"{label} {row.line} ({row.get_value('name')[:60]}): {reason}")

    def format_summary(self) -> str:
        return (
            f"{self.accepted_count} accepted ({self.added_count} added, {self.updated_count} updated, "
            f"{self.unchanged_count} unchanged), {self.skipped_count} skipped"
        )
