from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0002_row_security"),
    ]

    operations = [
        migrations.CreateModel(
            name="AppleToken",
            fields=[
                ("subject", models.CharField(max_length=255, primary_key=True, serialize=False)),
                ("refresh_token", models.TextField()),
                ("revocation_failed_at", models.DateTimeField(blank=True, null=True)),
            ],
        ),
    ]
