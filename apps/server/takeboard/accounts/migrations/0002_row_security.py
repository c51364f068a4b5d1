from django.db import migrations

from takeboard.core.policies import create_policies, match_user

# SECURITY DEFINER, because no session row is visible before the user is known.
CREATE_AUTHENTICATE_SESSION = """
CREATE FUNCTION authenticate_session(presented_hash text, request_time timestamptz)
RETURNS TABLE (session_id uuid, user_id uuid)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    SELECT session.id, session.user_id INTO session_id, user_id
    FROM accounts_session AS session
    WHERE session.token_hash = presented_hash AND session.expires_at > request_time;
    IF FOUND THEN
        PERFORM set_config('app.user_id', user_id::text, true);
        RETURN NEXT;
    END IF;
END $$
"""


class Migration(migrations.Migration):
    dependencies = [("accounts", "0001_initial"), ("core", "0001_api_role")]

    # accounts_signincode has no grant.
    operations = [
        create_policies(
            "accounts_user",
            select=match_user("id"),
            update=match_user("id"),
            update_columns=["display_name", "locale", "device_language"],
        ),
        create_policies("accounts_session", select=match_user()),
        migrations.RunSQL(CREATE_AUTHENTICATE_SESSION, "DROP FUNCTION authenticate_session"),
    ]
