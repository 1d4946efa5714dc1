"""Conditions on a message's concepts, such as "police refusal|complaint !order"."""

from dataclasses import dataclass

from nawe.chat.lexicon import load_lexicon


@dataclass(frozen=True)
class ConceptRule:
    required_groups: tuple[frozenset[str], ...]
    """The message needs one concept of every group."""
    excluded: frozenset[str]

    def is_satisfied_by(self, concepts: frozenset[str]) -> bool:
        for group in self.required_groups:
            if group.isdisjoint(concepts):
                return False
        return self.excluded.isdisjoint(concepts)


def parse_rule(source: str) -> ConceptRule:
    parts = source.split()
    rule = ConceptRule(
        required_groups=tuple(frozenset(part.split("|")) for part in parts if not part.startswith("!")),
        excluded=frozenset(part[1:] for part in parts if part.startswith("!")),
    )
    if unknown_concepts := rule.excluded.union(*rule.required_groups) - load_lexicon().concepts:
        raise ValueError(f"rule={source!r} names unknown concepts: {sorted(unknown_concepts)}")
    return rule
