import pgtrigger

from takeboard.core.row_security import API_ROLE


def deny_update(name: str, *, condition: str, message: str) -> pgtrigger.Trigger:
    """Build a trigger that raises SQLSTATE 42501 when the API role updates a row and `condition` holds."""
    return pgtrigger.Trigger(
        name=name,
        when=pgtrigger.Before,
        operation=pgtrigger.Update,
        func=f"""
            IF current_user = '{API_ROLE}' AND ({condition}) THEN
                RAISE insufficient_privilege USING MESSAGE = '{message}';
            END IF;
            RETURN NEW;
        """,
    )


def deny_column_change(column: str) -> pgtrigger.Trigger:
    return deny_update(
        f"protect_{column}", condition=f"NEW.{column} IS DISTINCT FROM OLD.{column}", message=f"{column} is immutable"
    )
