"""The periodic purges of accounts."""

from celery.schedules import crontab

from nawe.accounts.restoration import purge_old_restore_attempts
from nawe.accounts.sign_in import purge_expired_codes
from nawe.accounts.user_data import purge_deleted_accounts
from nawe.tasks import TaskDefinition

TASKS = [
    TaskDefinition("accounts.purge_deleted_accounts", purge_deleted_accounts, schedule=crontab(minute="20")),
    TaskDefinition("accounts.purge_expired_codes", purge_expired_codes, schedule=crontab(minute="25")),
    TaskDefinition(
        "accounts.purge_old_restore_attempts", purge_old_restore_attempts, schedule=crontab(minute="30")
    ),
]
