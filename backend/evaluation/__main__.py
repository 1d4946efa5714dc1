"""Prints the chat's retrieval and crisis metrics: `python -m evaluation [--held-out]`."""

import typer

from evaluation.metrics import Metrics, compute_metrics
from nawe.chat.message import parse_message
from nawe.languages import Language


def print_errors(language: Language, metrics: Metrics) -> None:
    for example, analysis in metrics.errors:
        concepts = sorted(parse_message(example.text).concepts)
        print(f"{language}: {example.text}")
        print(f"    expected {example.guide_ids} is_crisis={example.is_crisis}")
        print(f"    actual {list(analysis.guide_ids)} is_crisis={analysis.is_crisis} concepts={concepts}")


def evaluate_chat(held_out: bool = False) -> None:
    """Evaluate on the tuning set and list its errors, or on the held-out set with totals only."""
    split_metrics = {
        language: compute_metrics("held_out" if held_out else "tuning", language) for language in Language
    }
    if not held_out:
        for language, metrics in split_metrics.items():
            print_errors(language, metrics)
    print("| Language | Right guide first | Crisis flagged | Ordinary flagged |")
    print("| --- | --- | --- | --- |")
    for language, metrics in split_metrics.items():
        cells = [language, metrics.guide_accuracy, metrics.crisis_recall, metrics.false_alarm_rate]
        print("|", " | ".join(str(cell) for cell in cells), "|")
    if not all(metrics.meets_targets for metrics in split_metrics.values()):
        raise typer.Exit(1)


typer.run(evaluate_chat)
