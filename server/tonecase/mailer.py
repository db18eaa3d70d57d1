import logging
from email.message import EmailMessage
from typing import Protocol

import aiosmtplib

from tonecase.settings import Settings

SMTP_TIMEOUT_SECONDS = 20

logger = logging.getLogger(__name__)


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None: ...


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_message(self, message: EmailMessage) -> None:
        """Logs a failure instead of raising it, because the response has already been sent."""
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error(
                "SMTP delivery via %s:%d failed: %s", settings.smtp_host, settings.smtp_port, error
            )
