"""Reading of the phone cells that public registers publish."""

import re

import phonenumbers

# Ten national digits with any punctuation between them. A spreadsheet drops the leading zero
# of a numeric cell, so it is optional.
NUMBER_PATTERN = re.compile(r"(?<!\d)(?:(?:\+|00)?27[ ().-]*)?0?(?:[ ().-]*\d){9}(?!\d)")
NON_GEOGRAPHIC_PREFIXES = ("080", "086")


def parse_phone_cell(cell: str) -> str | None:
    """Return the first complete South African number of a cell such as "011-9646000/6065/6".

    The result is E.164, except for toll-free and shared-cost numbers, which connect only in
    national form.
    """
    text = re.sub(r"[\u2010-\u2015]", "-", cell)
    for part in re.split(r"[/,;]|(?=\bfax)", text, flags=re.IGNORECASE):
        match = NUMBER_PATTERN.search(part)
        if match is None or "fax" in part.casefold():
            continue
        digits = re.sub(r"\D", "", match.group())[-9:]
        number = phonenumbers.PhoneNumber(country_code=27, national_number=int(digits))
        if digits.startswith("0") or not phonenumbers.is_valid_number(number):
            continue
        national_form = f"0{digits}"
        is_non_geographic = national_form.startswith(NON_GEOGRAPHIC_PREFIXES)
        return national_form if is_non_geographic else f"+27{digits}"
    return None
