"""The vault Celery tasks."""

from nawe.tasks import TaskDefinition

TASKS: list[TaskDefinition] = []
