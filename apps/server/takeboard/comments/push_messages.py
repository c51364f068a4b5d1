from takeboard.accounts.languages import get_user_language
from takeboard.accounts.models import Language, User
from takeboard.comments.inbox import InboxItem, count_unread
from takeboard.comments.push import PushMessage

# Providers limit a payload to 4 KB, and a comment can have 2,000 code points of 4 bytes.
MAX_BODY_LENGTH = 240

TEXTS: dict[Language, dict[str, str]] = {
    Language.ENGLISH: {
        "title": "{author} mentioned you in {project}",
        "shot_body": "Shot {number}: {body}",
        "deleted_author": "A former member",
    },
    Language.SIMPLIFIED_CHINESE: {
        "title": "{author} 在“{project}”中提到了你",
        "shot_body": "镜头 {number}：{body}",
        "deleted_author": "前成员",
    },
    Language.TRADITIONAL_CHINESE: {
        "title": "{author} 在「{project}」中提及了你",
        "shot_body": "鏡頭 {number}：{body}",
        "deleted_author": "前成員",
    },
}


def build_push_message(*, item: InboxItem, recipient: User) -> PushMessage:
    texts = TEXTS[get_user_language(recipient)]
    body = item.body if len(item.body) <= MAX_BODY_LENGTH else f"{item.body[: MAX_BODY_LENGTH - 1]}…"
    ids = {
        "notificationId": item.id,
        "recipientId": recipient.id,
        "projectId": item.project_id,
        "shotId": item.shot_id,
        "commentId": item.comment_id,
    }
    return PushMessage(
        title=texts["title"].format(author=item.author_name or texts["deleted_author"], project=item.project_title),
        body=texts["shot_body"].format(number=item.shot.number, body=body) if item.shot else body,
        badge=count_unread(recipient.id),
        data={key: str(value) for key, value in ids.items() if value},
    )
