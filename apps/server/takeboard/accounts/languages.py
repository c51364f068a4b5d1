from takeboard.accounts.models import Language, Locale, User

TRADITIONAL_CHINESE_REGIONS = {"tw", "hk", "mo"}


def get_user_language(user: User) -> Language:
    """Return the language of e-mails and push messages for `user`."""
    return Language(user.device_language if user.locale == Locale.SYSTEM else user.locale)


def parse_accept_language(header: str) -> Language | None:
    """Return the first supported language in an Accept-Language `header`."""
    for entry in header.lower().split(","):
        language, *subtags = entry.partition(";")[0].strip().split("-")
        if language == "en":
            return Language.ENGLISH
        if language == "zh":
            has_traditional_region = not TRADITIONAL_CHINESE_REGIONS.isdisjoint(subtags)
            is_traditional = "hant" in subtags or (has_traditional_region and "hans" not in subtags)
            return Language.TRADITIONAL_CHINESE if is_traditional else Language.SIMPLIFIED_CHINESE
    return None


def set_user_locale(*, user: User, locale: str, device_language: Language) -> None:
    user.locale = locale
    user.device_language = device_language
    user.save(update_fields=["locale", "device_language"])
