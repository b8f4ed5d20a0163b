import re

from tourcheck.codes import generate_code
from tourcheck.fields import require_text

GROUP_LENGTH = 5
# Whitespace, the hyphen, and the dashes that keyboards and mail clients substitute for it.
SEPARATOR = re.compile(r"[\s\-\u2010-\u2015\u2212]")


def generate_invitation_code() -> str:
    return f"{generate_code(GROUP_LENGTH)}-{generate_code(GROUP_LENGTH)}"


def normalize_invitation_code(value: object) -> str:
    return SEPARATOR.sub("", require_text(value)).upper()
