"""An SMS provider that records messages."""

from nawe.providers.sms import SmsGatewayError, SmsOutcome, SmsStatus, SmsSubmission


class StubSmsGateway:
    def __init__(self) -> None:
        self.submissions: list[SmsSubmission] = []
        """Every request, repeats included."""
        self.messages: list[SmsSubmission] = []
        """What recipients receive, after deduplication."""
        self.outcome_by_recipient: dict[str, SmsOutcome] = {}
        self.is_unavailable = False
        self.drops_responses = False

    async def send_sms(self, submission: SmsSubmission) -> SmsOutcome:
        self.submissions.append(submission)
        if self.is_unavailable:
            raise SmsGatewayError("the provider is unavailable")
        if all(message.deduplication_id != submission.deduplication_id for message in self.messages):
            self.messages.append(submission)
        if self.drops_responses:
            raise SmsGatewayError("the response timed out")
        return self.outcome_by_recipient.get(submission.to, SmsOutcome(SmsStatus.SENT))

    async def aclose(self) -> None:
        """The stub holds no connections."""

    def get_bodies(self, recipient: str) -> list[str]:
        return [message.body for message in self.messages if message.to == recipient]
