from django.db import migrations

from takeboard.core.policies import IS_EDITOR, create_policies


class Migration(migrations.Migration):
    dependencies = [("imports", "0001_initial"), ("projects", "0002_row_security")]

    operations = [create_policies("imports_shotlistimport", select=IS_EDITOR, insert=IS_EDITOR, delete=IS_EDITOR)]
