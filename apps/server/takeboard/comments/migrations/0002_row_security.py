from django.db import migrations

from takeboard.core.policies import IS_MEMBER, create_policies, match_user

IS_AUTHOR = f"{IS_MEMBER} AND {match_user('author_id')}"


class Migration(migrations.Migration):
    dependencies = [("comments", "0001_initial"), ("projects", "0002_row_security")]

    operations = [create_policies("comments_comment", select=IS_MEMBER, insert=IS_AUTHOR, update=IS_AUTHOR)]
