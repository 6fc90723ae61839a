"""Senders that record what the app gives them."""


class RecordingEmailSender:
    def __init__(self):
        self.messages = []
        self.error = None

    async def send_email(self, message):
        if self.error:
            raise self.error
        self.messages.append(message)


class RecordingPushSender:
    def __init__(self):
        self.messages = []

    async def send_push(self, message):
        self.messages.append(message)
