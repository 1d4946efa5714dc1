"""The periodic work on reports. Schedules are in UTC, two hours behind South Africa."""

from celery.schedules import crontab

from nawe.reports.daily_mail import send_daily_mail
from nawe.reports.rewriting import rewrite_recent_files, rewrite_recent_rows
from nawe.tasks import TaskDefinition

TASKS = [
    # The runs after the first send something only if the earlier ones failed.
    TaskDefinition("reports.send_daily_mail", send_daily_mail, schedule=crontab(minute="0", hour="5-15")),
    TaskDefinition("reports.rewrite_recent_rows", rewrite_recent_rows, schedule=crontab(minute="20")),
    TaskDefinition(
        "reports.rewrite_recent_files", rewrite_recent_files, schedule=crontab(minute="5", hour="22")
    ),
]
