"""Parse scene labels: "3", "3 The Pier", "Scene 3: The Pier", "第三场 码头", "INT. CABIN - NIGHT"."""

import re
import unicodedata

from takeboard.imports.parsing.types import ParsedScene
from takeboard.imports.parsing.vocabulary import TIMES_OF_DAY, normalize_term

_CHINESE_DIGITS = "零一二三四五六七八九"
_CHINESE_NUMBER = "[一二三四五六七八九]?十[一二三四五六七八九]?|[一二三四五六七八九]"
_NUMBER = r"\d{1,4}(?:[.-]\d{1,3})?[A-Za-z]?(?![A-Za-z\d])"
_NAME = r"[\s.:：、,，·|–—-]*(.*)"
_HEADING_PATTERNS = [
    re.compile(rf"(?:scene|sc\.?|场次|場次|场景|場景)\s*({_NUMBER}|{_CHINESE_NUMBER}){_NAME}", re.I | re.S),
    re.compile(rf"第\s*({_NUMBER}|{_CHINESE_NUMBER})\s*[场場幕]{_NAME}", re.S),
    re.compile(rf"(?:({_NUMBER})[.\s]+)?((?:INT|EXT|I/E)[./].*)", re.I | re.S),
]
_NUMBERED_NAME = re.compile(rf"({_NUMBER})(?:[\s.:：、·–—-]+(.*))?", re.S)


def _to_arabic_number(number: str) -> str:
    if number[:1] not in f"{_CHINESE_DIGITS}十" or not number:
        return unicodedata.normalize("NFKC", number)
    tens, ten_sign, units = number.rpartition("十")
    tens_value = _CHINESE_DIGITS.index(tens or "一") if ten_sign else 0
    return str(tens_value * 10 + _CHINESE_DIGITS.index(units or "零"))


def _create_scene(number: str, name: str) -> ParsedScene:
    last_word = re.split(r"[\s,，/–—-]", name)[-1]
    time_of_day = TIMES_OF_DAY.get(normalize_term(last_word))
    return ParsedScene(number=_to_arabic_number(number), name=name, time_of_day=time_of_day)


def parse_scene_heading(text: str) -> ParsedScene | None:
    """Return the scene if `text` can only be a scene heading."""
    for pattern in _HEADING_PATTERNS:
        if match := pattern.fullmatch(text):
            return _create_scene(*match.groups(""))
    return None


def parse_scene_label(text: str) -> ParsedScene:
    """Return the scene for `text`, which is known to name one."""
    if scene := parse_scene_heading(text):
        return scene
    match = _NUMBERED_NAME.fullmatch(text)
    return _create_scene(*match.groups("")) if match else _create_scene("", text)
