"""The alerts Celery tasks."""

from datetime import timedelta

from celery.schedules import crontab

from nawe.alerts.escalation import escalate_unattended_alerts
from nawe.alerts.retention import purge_expired_alert_data
from nawe.check_ins.service import expire_check_ins, purge_finished_check_ins
from nawe.task_queue import TaskQueue
from nawe.tasks import TaskDefinition

DEADLINE_CHECK_INTERVAL = timedelta(seconds=5)

TASKS = [
    TaskDefinition(
        "alerts.escalate", escalate_unattended_alerts, TaskQueue.ALERT_SMS, schedule=DEADLINE_CHECK_INTERVAL
    ),
    TaskDefinition("alerts.purge_expired_data", purge_expired_alert_data, schedule=crontab(minute="20")),
    TaskDefinition(
        "check_ins.expire", expire_check_ins, TaskQueue.ALERT_SMS, schedule=DEADLINE_CHECK_INTERVAL
    ),
    TaskDefinition("check_ins.purge_finished", purge_finished_check_ins, schedule=crontab(minute="25")),
]
