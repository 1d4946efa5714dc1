"""Turns settings back into environment variables, for subprocesses."""

from pydantic import SecretStr


def create_environment(settings):
    environment = {}
    for name in settings.model_fields_set:
        value = getattr(settings, name)
        if isinstance(value, SecretStr):
            value = value.get_secret_value()
        environment[name.upper()] = ",".join(value) if isinstance(value, list | tuple) else str(value)
    return environment
