import secrets
from hashlib import sha256

# Excludes the ambiguous characters 0/O, 1/I/L and 5/S.
CODE_ALPHABET = "2346789ABCDEFGHJKMNPQRTUVWXYZ"


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def derive_code(seed: str, length: int) -> str:
    """Return the same code for the same seed. It is not a secret."""
    digest = sha256(seed.encode()).digest()
    return "".join(CODE_ALPHABET[byte % len(CODE_ALPHABET)] for byte in digest[:length])
