"""Reports an expected failure of a `nawe` command as one message instead of a traceback."""

from collections.abc import Iterator
from contextlib import contextmanager

import typer


@contextmanager
def exit_on_error(*error_classes: type[Exception], prefix: str = "") -> Iterator[None]:
    try:
        yield
    except error_classes as error:
        typer.echo(f"{prefix}{error}", err=True)
        raise typer.Exit(1) from error
