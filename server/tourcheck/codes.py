import secrets

# Excludes the ambiguous characters 0/O, 1/I/L and 5/S.
CODE_ALPHABET = "2346789ABCDEFGHJKMNPQRTUVWXYZ"


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))
