from django.db import migrations

from takeboard.core.policies import create_policies, match_user


class Migration(migrations.Migration):
    dependencies = [("billing", "0001_initial"), ("core", "0001_api_role")]

    # Read-only. billing_subscription and billing_purchase have no grant.
    operations = [create_policies("billing_entitlement", select=match_user())]
