"""The default assistant, which answers in the guides' own words."""

from nawe.chat.content import (
    GENERAL_HELPLINE_ID,
    SUICIDE_HELPLINE_ID,
    GuideText,
    load_fixed_replies,
    load_phone_lines,
)
from nawe.providers.assistant import AssistantReply, AssistantRequest, Intent


def _format_guide(guide: GuideText) -> list[str]:
    return [guide.summary, "\n".join(f"{number}. {step}" for number, step in enumerate(guide.steps, 1))]


def _compose_paragraphs(request: AssistantRequest) -> list[str]:
    replies = load_fixed_replies()[request.language]
    match request.intent:
        case Intent.GREETING:
            return [replies.greeting]
        case Intent.THANKS:
            return [replies.thanks]
        case Intent.UNMATCHED:
            return [replies.no_guide.format(number=load_phone_lines()[GENERAL_HELPLINE_ID].number)]
        case Intent.SETBACK:
            return [replies.setback, "\n".join(f"- {line}" for line in request.guides[0].if_it_goes_wrong)]
        case Intent.DANGER:
            return [replies.danger, *request.passages]
        case Intent.CONCERN:
            return [replies.concern.format(number=load_phone_lines()[SUICIDE_HELPLINE_ID].number)]
        case Intent.DISTRESS:
            return [replies.distress, *_format_guide(request.guides[0])]
        case Intent.DISCLOSURE:
            return [replies.disclosure, *_format_guide(request.guides[0])]
        case Intent.QUESTION:
            return list(request.passages) or _format_guide(request.guides[0])


def compose_guide_reply(request: AssistantRequest) -> AssistantReply:
    return AssistantReply("\n\n".join(_compose_paragraphs(request)))


class GuideAssistant:
    async def write_reply(self, request: AssistantRequest) -> AssistantReply:
        return compose_guide_reply(request)

    async def aclose(self) -> None:
        """There is no connection to close."""
