from django.http import HttpRequest, JsonResponse

from dev.outbox import read_push_messages


def list_device_messages(request: HttpRequest, token: str) -> JsonResponse:
    """List the recent messages sent to `token`, newest first."""
    return JsonResponse({"messages": [message for message in read_push_messages() if message["token"] == token]})
