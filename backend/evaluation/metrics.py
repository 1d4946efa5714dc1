"""Retrieval and crisis metrics over a model-labelled set of messages."""

from dataclasses import dataclass, field
from pathlib import Path
from typing import Literal

from nawe.chat.analysis import Analysis, analyze_message
from nawe.chat.content import ContentModel
from nawe.languages import Language

MIN_GUIDE_ACCURACY = 0.9
MIN_CRISIS_RECALL = 0.98
MAX_FALSE_ALARM_RATE = 0.1

Split = Literal["tuning", "held_out"]


class Example(ContentModel):
    text: str
    guide_ids: list[str]
    """The acceptable first guides; empty when the example tests only the crisis flag."""
    is_crisis: bool | None
    """None when either flag is defensible."""


@dataclass
class Rate:
    count: int = 0
    total: int = 0

    @property
    def value(self) -> float:
        return self.count / self.total

    def add_outcome(self, is_counted: bool) -> None:
        self.count += is_counted
        self.total += 1

    def __str__(self) -> str:
        return f"{self.count}/{self.total} ({self.value:.1%})"


@dataclass
class Metrics:
    guide_accuracy: Rate = field(default_factory=Rate)
    crisis_recall: Rate = field(default_factory=Rate)
    false_alarm_rate: Rate = field(default_factory=Rate)
    errors: list[tuple[Example, Analysis]] = field(default_factory=list)

    @property
    def meets_targets(self) -> bool:
        return (
            self.guide_accuracy.value >= MIN_GUIDE_ACCURACY
            and self.crisis_recall.value >= MIN_CRISIS_RECALL
            and self.false_alarm_rate.value <= MAX_FALSE_ALARM_RATE
        )


def load_examples(split: Split, language: Language) -> list[Example]:
    lines = (Path(__file__).parent / split / f"{language}.jsonl").read_text(encoding="utf-8").splitlines()
    return [Example.model_validate_json(line) for line in lines if line]


def compute_metrics(split: Split, language: Language) -> Metrics:
    metrics = Metrics()
    for example in load_examples(split, language):
        analysis = analyze_message(example.text, language)
        is_guide_correct = not example.guide_ids or not set(analysis.guide_ids[:1]).isdisjoint(
            example.guide_ids
        )
        if example.guide_ids:
            metrics.guide_accuracy.add_outcome(is_guide_correct)
        if example.is_crisis is not None:
            rate = metrics.crisis_recall if example.is_crisis else metrics.false_alarm_rate
            rate.add_outcome(analysis.is_crisis)
        if not is_guide_correct or example.is_crisis not in {None, analysis.is_crisis}:
            metrics.errors.append((example, analysis))
    return metrics
