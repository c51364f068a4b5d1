from django.db import migrations

from takeboard.core.policies import IS_EDITOR, create_policies, match_user


class Migration(migrations.Migration):
    dependencies = [("sharing", "0001_initial"), ("projects", "0002_row_security")]

    operations = [
        create_policies(
            "sharing_sharelink",
            select=IS_EDITOR,
            insert=f"{IS_EDITOR} AND {match_user('created_by_id')}",
            # The only update is a revocation, which is final.
            update=f"{IS_EDITOR} AND revoked_at IS NOT NULL",
            update_columns=["revoked_at"],
        )
    ]
