import smtplib
import ssl
from dataclasses import dataclass, replace
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

from email_validator import validate_email
from fastapi.concurrency import run_in_threadpool

from cropkin.core.settings import Settings

SENDER_NAME = "Cropkin"
# Shorter than the app's request timeout, so that the user gets the mail_unavailable error.
SMTP_TIMEOUT_SECONDS = 8


@dataclass(frozen=True, kw_only=True)
class Mail:
    recipient: str
    subject: str
    text: str


class MailSender(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raise OSError, the base of SMTP, TLS and socket errors, unless mail is accepted."""


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        # smtplib's own default context checks neither the certificate nor the host name.
        self.tls_context = ssl.create_default_context(cafile=settings.smtp_ca_file)

    async def send_mail(self, mail: Mail) -> None:
        # In its ASCII form, an accented domain needs no SMTPUTF8, which many servers lack.
        ascii_recipient = validate_email(mail.recipient, check_deliverability=False).ascii_email
        await run_in_threadpool(
            self.submit_mail, replace(mail, recipient=ascii_recipient or mail.recipient)
        )

    def build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = formataddr((SENDER_NAME, self.settings.mail_from))
        message["To"] = mail.recipient
        message["Reply-To"] = self.settings.contact_email
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self.settings.mail_from.rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.text, cte="quoted-printable")
        return message

    def open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.smtp_host, self.settings.smtp_port
        if self.settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self.tls_context
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def submit_mail(self, mail: Mail) -> None:
        settings = self.settings
        with self.open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=self.tls_context)
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(self.build_message(mail), settings.mail_from, [mail.recipient])
