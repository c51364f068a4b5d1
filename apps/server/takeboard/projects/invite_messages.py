"""The link, the e-mail and the realtime event of an invite."""

from django.conf import settings
from django.core.mail import EmailMessage

from takeboard.accounts.languages import get_user_language
from takeboard.accounts.models import Language, User
from takeboard.core.events import MEMBER_CHANGE_EVENT, publish_user_event
from takeboard.core.row_security import bypass_row_security
from takeboard.projects.models import Invite

INVITE_TEMPLATES = {
    Language.ENGLISH: (
        "{inviter} invited you to “{title}” on Takeboard",
        "{inviter} invited you to the crew of “{title}” on Takeboard.\n\nJoin the project:\n{url}\n\n"
        "Sign in with {email}. The link works for 7 days. If you weren't expecting it, you can ignore this e-mail.",
    ),
    Language.SIMPLIFIED_CHINESE: (
        "{inviter} 邀请你加入 Takeboard 项目“{title}”",
        "{inviter} 邀请你在 Takeboard 加入“{title}”剧组。\n\n加入项目：\n{url}\n\n"
        "请使用 {email} 登录。链接 7 天内有效。如果你不认识对方，请忽略这封邮件。",
    ),
    Language.TRADITIONAL_CHINESE: (
        "{inviter} 邀請你加入 Takeboard 專案「{title}」",
        "{inviter} 邀請你在 Takeboard 加入「{title}」劇組。\n\n加入專案：\n{url}\n\n"
        "請使用 {email} 登入。連結 7 天內有效。如果你不認識對方，請忽略這封郵件。",
    ),
}


def get_invite_url(invite: Invite) -> str:
    return f"{settings.APP_URL}/invite/{invite.token}"


def build_invite_email(invite: Invite) -> EmailMessage:
    """Write in the addressee's language, or in the inviter's if the addressee has no account."""
    language = get_user_language(_find_addressee(invite) or invite.invited_by)
    values = {
        "inviter": _collapse_whitespace(invite.invited_by.display_name or invite.invited_by.email),
        "title": _collapse_whitespace(invite.project.title),
        "url": get_invite_url(invite),
        "email": invite.email,
    }
    subject, body = (template.format(**values) for template in INVITE_TEMPLATES[language])
    return EmailMessage(subject, body, to=[invite.email])


def publish_invite_change(invite: Invite) -> None:
    """Have both parties refetch their invites. After an accept, this also joins the addressee's sockets to the room."""
    publish_user_event(invite.invited_by_id, MEMBER_CHANGE_EVENT, {})
    if addressee := _find_addressee(invite):
        publish_user_event(addressee.id, MEMBER_CHANGE_EVENT, {})


def _find_addressee(invite: Invite) -> User | None:
    with bypass_row_security():
        return User.objects.filter(email=invite.email).first()


def _collapse_whitespace(text: str) -> str:
    # A line break is invalid in the Subject header.
    return " ".join(text.split())
