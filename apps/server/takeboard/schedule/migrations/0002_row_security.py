from django.db import migrations

from takeboard.core.policies import create_content_policies


class Migration(migrations.Migration):
    dependencies = [("schedule", "0001_initial"), ("projects", "0002_row_security")]

    operations = [
        create_content_policies("schedule_shootday"),
        create_content_policies("schedule_callsheet"),
        create_content_policies("schedule_crewcall"),
    ]
