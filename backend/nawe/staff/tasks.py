"""The periodic purge of the audit log."""

from celery.schedules import crontab

from nawe.staff.audit import purge_expired_entries
from nawe.tasks import TaskDefinition

TASKS = [TaskDefinition("staff.purge_audit_log", purge_expired_entries, schedule=crontab(minute="40"))]
