"""Response times. They are aggregates and name no user and no dispatcher."""

from datetime import date

from pydantic import Field

from nawe.schemas import Schema


class ResponseTimes(Schema):
    """Each alert is in exactly one of the four counts. Durations run from the server's receipt."""

    alert_count: int
    on_time_count: int
    late_count: int
    no_arrival_count: int = Field(description="Open past the target, or marked as having no responder.")
    excluded_count: int = Field(description="Ended before the target without an arrival, or not yet due.")
    median_acknowledgement_seconds: float | None
    p90_acknowledgement_seconds: float | None
    median_arrival_seconds: float | None
    p90_arrival_seconds: float | None


class DailyResponseTimes(ResponseTimes):
    day: date = Field(description="In South African time.")


class ResponseTimeReport(Schema):
    target_seconds: int
    total: ResponseTimes
    days: list[DailyResponseTimes] = Field(description="Newest first. Days without alerts are left out.")
