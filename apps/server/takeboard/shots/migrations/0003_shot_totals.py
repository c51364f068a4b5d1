"""Keeps the shot totals on each project's clock row. Statement triggers make a bulk write update it once."""

from django.db import migrations

ADDED_ROWS = "SELECT project_id, status, duration_sec, 1 AS sign FROM new_rows WHERE deleted_at IS NULL"
REMOVED_ROWS = "SELECT project_id, status, duration_sec, -1 AS sign FROM old_rows WHERE deleted_at IS NULL"


def create_totals_trigger(command, transition_tables, changed_rows):
    name = f"update_shot_totals_on_{command}"
    return migrations.RunSQL(
        f"""
        CREATE FUNCTION {name}() RETURNS trigger
        LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
        BEGIN
            UPDATE projects_projectclock AS clock SET
                shot_count = clock.shot_count + delta.shot_count,
                undropped_shot_count = clock.undropped_shot_count + delta.undropped_shot_count,
                completed_shot_count = clock.completed_shot_count + delta.completed_shot_count,
                duration_sec = clock.duration_sec + delta.duration_sec
            FROM (
                SELECT
                    project_id,
                    sum(sign) AS shot_count,
                    sum(sign * (status <> 'dropped')::int) AS undropped_shot_count,
                    sum(sign * (status = 'shot')::int) AS completed_shot_count,
                    sum(sign * (status <> 'dropped')::int * duration_sec) AS duration_sec
                FROM ({changed_rows}) AS changed_rows GROUP BY project_id
            ) AS delta
            WHERE clock.project_id = delta.project_id
                AND (delta.shot_count, delta.undropped_shot_count, delta.completed_shot_count, delta.duration_sec)
                    <> (0, 0, 0, 0);
            RETURN NULL;
        END $$;

        CREATE TRIGGER {name} AFTER {command} ON shots_shot REFERENCING {transition_tables}
        FOR EACH STATEMENT EXECUTE FUNCTION {name}();
        """,
        f"DROP FUNCTION {name} CASCADE",
    )


class Migration(migrations.Migration):
    dependencies = [("shots", "0002_row_security")]

    # A shot row is deleted only together with its project, so DELETE needs no trigger.
    operations = [
        create_totals_trigger("insert", "NEW TABLE AS new_rows", ADDED_ROWS),
        create_totals_trigger(
            "update", "OLD TABLE AS old_rows NEW TABLE AS new_rows", f"{ADDED_ROWS} UNION ALL {REMOVED_ROWS}"
        ),
    ]
