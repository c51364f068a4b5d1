from django.db import migrations

from takeboard.core.policies import IS_MEMBER, IS_OWNER, create_policies, match_roles, match_user

# SECURITY DEFINER, because the policies of both tables call it. PL/pgSQL, because it caches the query plan.
CREATE_GET_PROJECT_IDS = """
CREATE FUNCTION get_project_ids(roles text[]) RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN QUERY
    SELECT membership.project_id
    FROM projects_membership AS membership
    JOIN projects_project AS project ON project.id = membership.project_id
    WHERE membership.user_id = get_current_user_id()
        AND membership.role = ANY(roles)
        AND membership.deleted_at IS NULL
        AND project.deleted_at IS NULL;
END $$
"""

# Each statement takes a new snapshot, so the role is the one in force after the wait for the lock.
CREATE_BEGIN_PROJECT_WRITE = """
CREATE FUNCTION begin_project_write(target_id uuid, writer_id uuid, idempotency_key text)
RETURNS TABLE (
    role text, epoch uuid, previous_updated_at timestamptz, updated_at timestamptz,
    is_replay boolean, shot_count integer, are_numbers_locked boolean
)
LANGUAGE plpgsql AS $$
BEGIN
    SELECT clock.epoch, clock.updated_at, clock.shot_count INTO epoch, previous_updated_at, shot_count
    FROM projects_projectclock AS clock WHERE clock.project_id = target_id FOR NO KEY UPDATE;
    IF NOT FOUND THEN RETURN; END IF;

    SELECT membership.role, project.numbers_locked_at IS NOT NULL INTO role, are_numbers_locked
    FROM projects_project AS project
    LEFT JOIN projects_membership AS membership
        ON membership.project_id = project.id AND membership.user_id = writer_id AND membership.deleted_at IS NULL
    WHERE project.id = target_id;
    IF role IS NULL AND current_user = 'takeboard_api' THEN RETURN; END IF;

    is_replay := false;
    IF idempotency_key IS NOT NULL THEN
        INSERT INTO projects_idempotencykey (user_id, key, created_at)
        VALUES (writer_id, idempotency_key, now()) ON CONFLICT DO NOTHING;
        is_replay := NOT FOUND;
    END IF;

    updated_at := previous_updated_at;
    IF NOT is_replay THEN
        updated_at := greatest(previous_updated_at + interval '1 ms', date_trunc('milliseconds', clock_timestamp()));
        UPDATE projects_projectclock SET updated_at = begin_project_write.updated_at WHERE project_id = target_id;
    END IF;
    RETURN NEXT;
END $$
"""

# Holds before the owner's membership exists.
IS_CREATOR = f"EXISTS (SELECT FROM projects_project WHERE id = project_id AND {match_user('owner_id')})"
IS_ADDRESSEE = f"email = (SELECT account.email FROM accounts_user AS account WHERE {match_user('account.id')})"


class Migration(migrations.Migration):
    dependencies = [("projects", "0001_initial"), ("accounts", "0002_row_security")]

    operations = [
        migrations.RunSQL(CREATE_GET_PROJECT_IDS, "DROP FUNCTION get_project_ids"),
        migrations.RunSQL(CREATE_BEGIN_PROJECT_WRITE, "DROP FUNCTION begin_project_write"),
        create_policies(
            "projects_project",
            select=f"{match_user('owner_id')} OR {match_roles('owner', 'editor', 'status', 'viewer', column='id')}",
            insert=match_user("owner_id"),
            update=match_roles("owner", "editor", column="id"),
        ),
        create_policies(
            "projects_projectclock",
            select=IS_MEMBER,
            insert=IS_CREATOR,
            update=IS_MEMBER,
            update_columns=["updated_at"],
        ),
        create_policies("projects_membership", select=IS_MEMBER, insert=IS_CREATOR, update=IS_OWNER),
        create_policies(
            "projects_invite", select=f"{IS_OWNER} OR {IS_ADDRESSEE}", insert=IS_OWNER, update=IS_OWNER, delete=IS_OWNER
        ),
        create_policies("projects_idempotencykey", select=match_user(), insert=match_user()),
    ]
