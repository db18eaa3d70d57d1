from datetime import datetime
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from functools import cache
from importlib.resources import files
from string import Template

from tonecase.auth.service import CODE_LIFETIME_MINUTES


def build_sign_in_email(sender: str, recipient: str, code: str, now: datetime) -> EmailMessage:
    message = EmailMessage()
    message["Subject"] = f"{code} is your Tonecase sign-in code"
    message["From"] = sender
    message["To"] = recipient
    message["Date"] = format_datetime(now)
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message["Auto-Submitted"] = "auto-generated"

    values = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    message.set_content(_load_template("sign_in.txt").substitute(values))
    message.add_alternative(_load_template("sign_in.html").substitute(values), subtype="html")
    return message


@cache
def _load_template(file_name: str) -> Template:
    return Template((files("tonecase.auth") / "templates" / file_name).read_text("utf-8"))
