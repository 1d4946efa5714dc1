import pytest

from nawe.chat.lexicon import Lexicon
from nawe.chat.rules import parse_rule
from nawe.chat.thesaurus import find_meanings
from nawe.chat.words import split_words


def is_matched(term, text):
    lexicon = Lexicon({"concept": [term]}, frozenset())
    return bool(lexicon.find_concepts([lexicon.stem_index.find_stems(word) for word in split_words(text)]))


@pytest.mark.parametrize(
    ("term", "text"),
    [
        ("*dlwengul*", "Ngidlwenguliwe"),
        ("*dlwengul*", "ngidlwngulwe"),
        ("abortion", "abortoin"),
        ("bail", "ibail"),
        ("ngwana", "ngoana"),
        ("ntsha", "ntša"),
        ("tshwara", "ts'oara"),
        ("kan nie", "kanni"),
        ("kerel", "KÊREL"),
        ("dont want", "I do not wnt"),
        ("took .. pills", "took all of my pills"),
    ],
)
def test_term_matches(term, text):
    assert is_matched(term, text)


@pytest.mark.parametrize(
    ("term", "text"),
    [
        ("rape", "grape"),
        ("raped", "rated"),
        ("took pills", "took my pills"),
        ("took .. pills", "pills he took"),
        ("took .. pills", "took a taxi to town for the pills"),
    ],
)
def test_term_does_not_match(term, text):
    assert not is_matched(term, text)


def test_rule_with_an_unknown_concept_is_refused():
    with pytest.raises(ValueError, match="polise"):
        parse_rule("polise refusal")


@pytest.mark.parametrize("word", ["lawyers", "prokureur", "ummeli", "igqwetha", "leqwetha"])
def test_translations_share_a_meaning(word):
    assert "lawyer" in find_meanings(word)
