from takeboard.core.events import publish_user_event


def receive_pending_events(socket, user):
    """Return every event published so far. Events keep their order, so a marker ends the list."""
    publish_user_event(user.id, "marker", {})
    return list(iter(socket.receive, ("marker", {})))
