from django.db import migrations

from takeboard.core.policies import IS_EDITOR, IS_MEMBER, IS_TRACKER, create_content_policies, create_policies


class Migration(migrations.Migration):
    dependencies = [("shots", "0001_initial"), ("projects", "0002_row_security")]

    operations = [
        create_content_policies("shots_scene"),
        # The trigger limit_status_role narrows the status role's update to its columns.
        create_policies("shots_shot", select=IS_MEMBER, insert=IS_EDITOR, update=IS_TRACKER),
        create_content_policies("shots_referenceimage"),
    ]
