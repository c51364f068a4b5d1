import django.db.models.deletion
from django.db import migrations, models

from takeboard.core.policies import create_policies


class Migration(migrations.Migration):
    dependencies = [
        ("schedule", "0002_row_security"),
    ]

    operations = [
        migrations.CreateModel(
            name="Place",
            fields=[
                ("id", models.IntegerField(primary_key=True, serialize=False)),
                ("name", models.TextField()),
                ("name_hans", models.TextField()),
                ("name_hant", models.TextField()),
                ("country_code", models.CharField(max_length=2)),
                ("lat", models.FloatField()),
                ("lng", models.FloatField()),
                ("population", models.IntegerField()),
            ],
            options={
                "indexes": [
                    models.Index(
                        condition=models.Q(("population__gte", 250000)), fields=["country_code"], name="place_city_idx"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="PlaceName",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "key", "place_id", blank=True, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("key", models.TextField(db_collation="C")),
                ("is_main", models.BooleanField()),
                (
                    "place",
                    models.ForeignKey(
                        db_constraint=False,
                        db_index=False,
                        on_delete=django.db.models.deletion.DO_NOTHING,
                        to="schedule.place",
                    ),
                ),
            ],
        ),
        create_policies("schedule_place", select="true"),
        create_policies("schedule_placename", select="true"),
    ]
