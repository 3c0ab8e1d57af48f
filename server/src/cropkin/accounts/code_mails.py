from typing import NamedTuple

from cropkin.accounts.models import CodePurpose
from cropkin.catalog.schemas import Language
from cropkin.core import limits
from cropkin.core.mail import Mail


class MailTemplate(NamedTuple):
    subject: str
    text: str


MAIL_TEMPLATES = {
    (CodePurpose.SIGN_IN, Language.ENGLISH): MailTemplate(
        "Your Cropkin sign-in code",
        "Enter this code in Cropkin to sign in:\n\n{code}\n\n"
        "It works once, for {minutes} minutes. Never share it.\n\n"
        "If you didn’t ask for it, you can ignore this message.\n",
    ),
    (CodePurpose.SIGN_IN, Language.FRENCH): MailTemplate(
        "Votre code de connexion Cropkin",
        "Saisissez ce code dans Cropkin pour vous connecter\u00a0:\n\n{code}\n\n"
        "Il est valable une seule fois, pendant {minutes} minutes. Ne le partagez jamais.\n\n"
        "Si vous ne l’avez pas demandé, vous pouvez ignorer ce message.\n",
    ),
    (CodePurpose.DELETION, Language.ENGLISH): MailTemplate(
        "Confirm the deletion of your Cropkin account",
        "To delete the Cropkin account of this address for good, "
        "enter this code on the deletion page:\n\n{code}\n\n"
        "It works once, for {minutes} minutes. Never share it.\n\n"
        "If you didn’t ask for it, ignore this message. Nothing will be deleted.\n",
    ),
    (CodePurpose.DELETION, Language.FRENCH): MailTemplate(
        "Confirmez la suppression de votre compte Cropkin",
        "Pour supprimer définitivement le compte Cropkin lié à cette adresse, "
        "saisissez ce code sur la page de suppression\u00a0:\n\n{code}\n\n"
        "Il est valable une seule fois, pendant {minutes} minutes. Ne le partagez jamais.\n\n"
        "Si vous ne l’avez pas demandé, ignorez ce message. Rien ne sera supprimé.\n",
    ),
}


def build_code_mail(*, email: str, purpose: CodePurpose, language: Language, code: str) -> Mail:
    template = MAIL_TEMPLATES[purpose, language]
    text = template.text.format(code=code, minutes=limits.CODE_LIFETIME_MINUTES)
    return Mail(recipient=email, subject=template.subject, text=text)
