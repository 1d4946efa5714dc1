"""The labelled messages that the chat's classifier learns from."""

import hashlib
from pathlib import Path
from typing import NamedTuple

from nawe.chat.classifier import UNRELATED_LABEL
from nawe.chat.content import CONTENT_DIRECTORY, SELF_HARM_GUIDE_ID, ContentModel, load_guide_texts
from nawe.chat.crisis import CrisisKind
from nawe.languages import Language

CHAT_DIRECTORY = CONTENT_DIRECTORY / "chat"
# The app bundles the first directory for its offline search, so further examples go in the second.
EXAMPLE_DIRECTORIES = (CHAT_DIRECTORY / "examples", Path(__file__).parent / "examples")


class _ExampleFile(ContentModel):
    guides: dict[str, list[str]]
    self_harm: list[str]
    danger: list[str]
    unrelated: list[str]


class Sample(NamedTuple):
    text: str
    label: str
    """A guide id, a `CrisisKind` or `UNRELATED_LABEL`."""


def _read_examples(path: Path) -> list[Sample]:
    examples = _ExampleFile.model_validate_json(path.read_bytes())
    texts_by_label = examples.guides | {
        CrisisKind.SELF_HARM: examples.self_harm,
        CrisisKind.DANGER: examples.danger,
        UNRELATED_LABEL: examples.unrelated,
    }
    return [Sample(text, str(label)) for label, texts in texts_by_label.items() for text in texts]


def load_samples(language: Language) -> list[Sample]:
    """Return the examples and each guide's own text. The self-harm guide follows from the crisis's kind."""
    samples = [
        Sample(text, guide_id)
        for guide_id, guide in load_guide_texts(language).items()
        if guide_id != SELF_HARM_GUIDE_ID
        for text in (guide.title, guide.question, *guide.passages)
    ]
    for directory in EXAMPLE_DIRECTORIES:
        samples += _read_examples(directory / f"{language}.json")
    return samples


def compute_source_digest() -> str:
    """Return a hash of the files whose change makes the stored model stale."""
    directories = (*EXAMPLE_DIRECTORIES, CHAT_DIRECTORY / "lexicon")
    paths = [directory / f"{language}.json" for directory in directories for language in Language]
    paths += [CHAT_DIRECTORY / "spellings.json", CHAT_DIRECTORY / "thesaurus.json"]
    return hashlib.sha256("".join(path.read_text(encoding="utf-8") for path in paths).encode()).hexdigest()
