import pytest

from takeboard.api.tests.helpers import create_client, get_project_url
from takeboard.billing.tests.factories import VerifiedPurchaseFactory
from takeboard.billing.tests.helpers import post_receipt
from takeboard.realtime.tests.helpers import receive_pending_events

pytestmark = pytest.mark.django_db(transaction=True)


def test_purchase_reaches_the_other_device_once(connect_socket, user_client, user):
    socket = connect_socket(create_client(user).token)
    purchase = VerifiedPurchaseFactory()

    post_receipt(user_client, purchase)
    post_receipt(user_client, purchase)

    assert receive_pending_events(socket, user) == [("entitlement:change", {})]


def test_invite_reaches_its_addressee(connect_socket, owner_client, user_client, user, project):
    socket = connect_socket(user_client.token)

    owner_client.post(get_project_url(project, "/invites"), {"email": user.email, "role": "viewer"})

    assert receive_pending_events(socket, user) == [("member:change", {})]
