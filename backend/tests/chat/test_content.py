import re

import pytest

from nawe.chat.content import load_fixed_replies, load_guide_metadata, load_guide_texts, load_phone_lines
from nawe.chat.language_detection import detect_language
from nawe.languages import Language

GUIDE_IDS = list(load_guide_metadata())
TRANSLATED_LANGUAGES = [language for language in Language if language is not Language.ENGLISH]

UNIT_PATTERNS = {
    "hour": r"hour|hora|horeni|horeng|yure|\buur",
    "day": r"\bdays|nsuku|ntsuku|\bdae\b|matsatsi",
    "week": r"week|viki|veki|weke|beke",
    "month": r"month|nyanga|maande|kgwedi",
    "year": r"year|nyak|jaar|dilemo",
}
NUMBER = re.compile(r"J?\d+A?")
FORM_NAME = re.compile(r"J\d+|(?:Form|Fomu|Vorm|Foromo) (\d+A?)")
ACRONYM = re.compile(r"\b(?:PEP|PrEP|IPID|NPA|SACSSP|SADAG|CAS|Thuthuzela)\b")


def extract_deadlines(passage, language):
    """Return each number with its unit: after it in English and Afrikaans, otherwise before it."""
    deadlines = []
    for number in NUMBER.finditer(passage):
        if language in {Language.ENGLISH, Language.AFRIKAANS}:
            context = passage[number.end() :].split()[:3]
        else:
            context = passage[: number.start()].replace("-", "- ").split()[::-1][:6]
        units = [
            unit for word in context for unit, pattern in UNIT_PATTERNS.items() if re.search(pattern, word)
        ]
        is_identifier = number[0] in {"112", "116"} or not number[0].isdigit()
        deadlines.append((number[0], None if is_identifier or not units else units[0]))
    return deadlines


def extract_facts(guide, language):
    return [
        (extract_deadlines(passage, language), FORM_NAME.findall(passage))
        for passage in (guide.title, *guide.passages)
    ]


def test_there_are_28_guides_in_every_language():
    assert len(GUIDE_IDS) == 28
    assert [list(load_guide_texts(language)) for language in Language] == [GUIDE_IDS] * 5


@pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)
@pytest.mark.parametrize("guide_id", GUIDE_IDS)
def test_numbers_deadlines_and_form_names_are_the_same_in_every_language(guide_id, language):
    english, translation = load_guide_texts(Language.ENGLISH)[guide_id], load_guide_texts(language)[guide_id]

    assert extract_facts(translation, language) == extract_facts(english, Language.ENGLISH)
    assert set(ACRONYM.findall(english.full_text)) <= set(
        ACRONYM.findall(translation.full_text.replace("eThu", "Thu"))
    )


def test_deadline_comparison_notices_a_changed_unit():
    assert extract_deadlines("izinsuku ezingu-72", Language.ZULU) != extract_deadlines(
        "72 hours", Language.ENGLISH
    )


@pytest.mark.parametrize("language", Language)
def test_every_guide_is_written_in_its_language(language):
    assert {detect_language(guide.full_text) for guide in load_guide_texts(language).values()} == {language}


@pytest.mark.parametrize("guide_id", GUIDE_IDS)
def test_guide_has_sources_and_refers_to_known_lines_and_guides(guide_id):
    metadata = load_guide_metadata()[guide_id]

    assert metadata.sources
    assert metadata.helpline_ids
    assert set(metadata.helpline_ids) <= load_phone_lines().keys()
    assert set(metadata.related_guide_ids) <= set(GUIDE_IDS) - {guide_id}


def test_after_rape_leads_with_both_time_limits():
    assert NUMBER.findall(load_guide_texts(Language.ENGLISH)["after-rape"].summary) == ["72", "120"]


@pytest.mark.parametrize("language", Language)
def test_fixed_replies_contain_only_the_emergency_number(language):
    assert set(NUMBER.findall(" ".join(load_fixed_replies()[language].model_dump().values()))) == {"112"}
