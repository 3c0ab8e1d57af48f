from cropkin.core.mail import Mail


class FakeMailSender:
    """Prints each mail and keeps it in outbox. When error is set, raises it instead."""

    def __init__(self) -> None:
        self.outbox: list[Mail] = []
        self.error: OSError | None = None

    async def send_mail(self, mail: Mail) -> None:
        if self.error:
            raise self.error
        self.outbox.append(mail)
        print(f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.text}", flush=True)
