from django.db import migrations

from takeboard.core.policies import IS_MEMBER, create_policies, match_user

# A notification quotes its project, so it is hidden from a recipient who is no longer a member.
IS_RECIPIENT = f"{match_user('recipient_id')} AND {IS_MEMBER}"


class Migration(migrations.Migration):
    dependencies = [("comments", "0003_notifications")]

    operations = [
        create_policies("comments_notification", select=IS_RECIPIENT, update=IS_RECIPIENT, update_columns=["read_at"]),
        create_policies("comments_devicetoken", select=match_user()),
    ]
