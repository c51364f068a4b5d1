from django.core.mail import send_mail

from dev.outbox import record_push_message


def test_outbox_lists_emails_newest_first_and_push_messages(client, settings):
    settings.MAILERS = {"default": {"BACKEND": "dev.outbox.OutboxEmailBackend"}}
    for subject in ("First", "Second"):
        send_mail(subject, "Body", None, ["lena@example.test"])
    record_push_message({"title": "Mention"})

    outbox = client.get("/dev/outbox").json()

    assert [email["subject"] for email in outbox["emails"]] == ["Second", "First"]
    assert outbox["pushMessages"] == [{"title": "Mention"}]
