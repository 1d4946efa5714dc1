"""The periodic purges of the vault backup."""

from celery.schedules import crontab

from nawe.tasks import TaskDefinition
from nawe.vault.files import purge_files
from nawe.vault.records import purge_deleted_records

TASKS = [
    TaskDefinition("vault.purge_files", purge_files, schedule=crontab(minute="35")),
    TaskDefinition("vault.purge_deleted_records", purge_deleted_records, schedule=crontab(minute="40")),
]
