from django.db import migrations

# A role belongs to the cluster, so another database may be creating or granting it at the same moment.
# Since PostgreSQL 16, creating a role does not include the right to SET it.
CREATE_ROLE = """
DO $$
BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'takeboard_api') THEN
        CREATE ROLE takeboard_api NOLOGIN;
    END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;

DO $$
DECLARE
    privilege text := CASE WHEN current_setting('server_version_num')::int >= 160000 THEN 'SET' ELSE 'MEMBER' END;
BEGIN
    IF NOT pg_has_role('takeboard_api', privilege) THEN
        GRANT takeboard_api TO CURRENT_USER;
    END IF;
EXCEPTION WHEN unique_violation THEN NULL;
END $$;
"""

# After a transaction has set it, the setting reads as '' instead of NULL on that connection.
CREATE_GET_CURRENT_USER_ID = """
CREATE FUNCTION get_current_user_id() RETURNS uuid LANGUAGE sql STABLE
RETURN NULLIF(current_setting('app.user_id', true), '')::uuid
"""


class Migration(migrations.Migration):
    operations = [
        migrations.RunSQL(CREATE_ROLE, migrations.RunSQL.noop),
        migrations.RunSQL(CREATE_GET_CURRENT_USER_ID, "DROP FUNCTION get_current_user_id"),
    ]
