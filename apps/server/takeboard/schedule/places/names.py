import re
import unicodedata
from collections.abc import Sequence
from functools import cache

from opencc import OpenCC

HAN_NAME_PATTERN = re.compile(r"[\u3400-\u9fff]+")
NON_ALPHANUMERIC_PATTERN = re.compile(r"[\W_]+")
CITY_SUFFIX = "市"

# Variants that Unicode normalization keeps apart but that people type interchangeably.
LETTER_VARIANTS = str.maketrans("øłđı", "oldi")


def create_search_key(name: str) -> str:
    """Fold case, accents, width, punctuation and Chinese script: "Xī'ān" becomes "xian", and 臺北 becomes 台北."""
    folded_name = unicodedata.normalize("NFKD", name).casefold().translate(LETTER_VARIANTS)
    key = NON_ALPHANUMERIC_PATTERN.sub("", folded_name)
    return _get_simplifier().convert(key) if is_han_name(key) else key


def is_han_name(name: str) -> bool:
    return HAN_NAME_PATTERN.fullmatch(name) is not None


def pick_han_name(han_names: Sequence[str], *, charset: str) -> str:
    """Return the usual name among those that `charset` can encode, or "" without one.

    GeoNames' alternate names have no language tag, so the script is told by its legacy charset:
    gb2312 for Simplified and big5 for Traditional Chinese. A name that also occurs with the
    city suffix is the official one; the others include nicknames and historical names.
    """
    candidates = [name for name in han_names if len(name) > 1 and b"?" not in name.encode(charset, "replace")]
    official_names = [name for name in candidates if name.endswith(CITY_SUFFIX)]
    name = min(official_names or candidates, key=len, default="")
    return name.removesuffix(CITY_SUFFIX) if len(name) > 2 else name


@cache
def _get_simplifier() -> OpenCC:
    return OpenCC("t2s")
