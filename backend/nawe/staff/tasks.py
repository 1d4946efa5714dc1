"""The staff Celery tasks."""

from nawe.tasks import TaskDefinition

TASKS: list[TaskDefinition] = []
