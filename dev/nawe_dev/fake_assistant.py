"""An assistant with canned replies, which can also be slow, fail or misbehave."""

import asyncio
from enum import StrEnum

from nawe.languages import Language
from nawe.providers.assistant import AssistantError, AssistantReply, AssistantRequest

SLOW_REPLY_DELAY_SECONDS = 60

CANNED_REPLIES = {
    Language.ENGLISH: "Thank you for asking. You have the right to be safe, and you choose the next step.",
    Language.ZULU: "Ngiyabonga ngokubuza. Unelungelo lokuphepha, futhi nguwe okhetha okulandelayo.",
    Language.XHOSA: "Enkosi ngokubuza. Unelungelo lokukhuseleka, kwaye nguwe okhetha okulandelayo.",
    Language.AFRIKAANS: "Dankie dat jy vra. Jy het die reg om veilig te wees, en jy kies wat gebeur.",
    Language.SESOTHO: "Ke a leboha ha o botsa. O na le tokelo ya polokeho, mme ke wena ya kgethang.",
}


class FakeAssistantMode(StrEnum):
    CANNED = "canned"
    SLOW = "slow"
    FAILING = "failing"
    INVENTED_NUMBER = "invented-number"
    INVENTED_LINK = "invented-link"
    INVENTED_REFERRAL = "invented-referral"
    WRONG_LANGUAGE = "wrong-language"


class FakeAssistant:
    def __init__(self, mode: FakeAssistantMode) -> None:
        self._mode = mode

    async def write_reply(self, request: AssistantRequest) -> AssistantReply:
        text = CANNED_REPLIES[request.language]
        match self._mode:
            case FakeAssistantMode.CANNED:
                return AssistantReply(text, tuple(request.referrals))
            case FakeAssistantMode.SLOW:
                await asyncio.sleep(SLOW_REPLY_DELAY_SECONDS)
                return AssistantReply(text)
            case FakeAssistantMode.FAILING:
                raise AssistantError(f"mode={self._mode}")
            case FakeAssistantMode.INVENTED_NUMBER:
                return AssistantReply(f"{text} 011 555 0199")
            case FakeAssistantMode.INVENTED_LINK:
                return AssistantReply(f"{text} ![](https://help.example/pixel.png)")
            case FakeAssistantMode.INVENTED_REFERRAL:
                return AssistantReply(text, ("sp_invented",))
            case FakeAssistantMode.WRONG_LANGUAGE:
                other_language = (
                    Language.AFRIKAANS if request.language is Language.ENGLISH else Language.ENGLISH
                )
                return AssistantReply(CANNED_REPLIES[other_language])

    async def aclose(self) -> None:
        """There is no connection to close."""
