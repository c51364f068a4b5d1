import logging
from threading import BoundedSemaphore

from django.core.mail import EmailMessage

from takeboard.accounts.models import Language
from takeboard.core.connections import release_connection
from takeboard.core.errors import UnavailableError

logger = logging.getLogger(__name__)

# Well below a process's request threads, so that a hung mail server leaves the rest to other requests.
MAX_CONCURRENT_SEND_COUNT = 32
send_semaphore = BoundedSemaphore(MAX_CONCURRENT_SEND_COUNT)

SIGN_IN_TEMPLATES = {
    Language.ENGLISH: (
        "{code} is your Takeboard code",
        "Enter this code to sign in to Takeboard:\n\n{code}\n\n"
        "It expires in 10 minutes. If you didn't ask for it, you can ignore this e-mail.",
    ),
    Language.SIMPLIFIED_CHINESE: (
        "{code} 是你的 Takeboard 验证码",
        "输入以下验证码即可登录 Takeboard：\n\n{code}\n\n验证码 10 分钟内有效。如果不是你本人操作，请忽略这封邮件。",
    ),
    Language.TRADITIONAL_CHINESE: (
        "{code} 是你的 Takeboard 驗證碼",
        "輸入以下驗證碼即可登入 Takeboard：\n\n{code}\n\n驗證碼 10 分鐘內有效。如果不是你本人操作，請忽略這封郵件。",
    ),
}


def send_sign_in_email(*, email: str, code: str, language: Language) -> None:
    """Send within the request, so that the code never enters the broker and the user learns of a failure."""
    subject, body = (template.format(code=code) for template in SIGN_IN_TEMPLATES[language])
    send_email(EmailMessage(subject, body, to=[email]))


def send_email(message: EmailMessage) -> None:
    """Call this outside a transaction, so that a slow mail server holds no database connection."""
    release_connection()
    if not send_semaphore.acquire(blocking=False):
        raise UnavailableError("email_unavailable", f"{MAX_CONCURRENT_SEND_COUNT} messages await the mail server.")
    try:
        message.send()
    except OSError as error:
        logger.exception("Sending an e-mail failed")
        raise UnavailableError("email_unavailable", "The mail server did not accept the message.") from error
    finally:
        send_semaphore.release()
