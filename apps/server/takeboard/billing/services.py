from uuid import UUID


def has_pro(user_id: UUID) -> bool:
    return False
