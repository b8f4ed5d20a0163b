"""Remove invisible characters from usernames, because sign-in removes them from its input"""

import logging
from collections import defaultdict

import sqlalchemy as sa
from alembic import op

# Not a frozen copy: a stored username must match the lookup of the release that runs the upgrade.
from tourcheck.staff.schemas import normalize_username

revision = "0009"
down_revision = "0008"

logger = logging.getLogger(__name__)

MAX_USERNAME_LENGTH = 40


def find_unused_username(base_username: str, used_usernames: set[str]) -> str:
    username, number = base_username, 1
    while username in used_usernames:
        number += 1
        suffix = f"-{number}"
        username = base_username[: MAX_USERNAME_LENGTH - len(suffix)] + suffix
    return username


def upgrade() -> None:
    connection = op.get_bind()
    # Among equal results, an account that can sign in gets the username without a suffix.
    user_query = sa.text("""
        SELECT staff_users.id, partners.code AS partner_code, username
        FROM staff_users JOIN partners ON partners.id = partner_id
        ORDER BY active AND password_hash IS NOT NULL DESC, staff_users.created_at
    """)
    users = connection.execute(user_query).all()
    usernames_by_partner: defaultdict[str, set[str]] = defaultdict(set)
    for user in users:
        usernames_by_partner[user.partner_code].add(user.username)

    for user in users:
        normalized_username = normalize_username(user.username)
        if normalized_username == user.username:
            continue
        used_usernames = usernames_by_partner[user.partner_code]
        # U+2800 becomes a space, which a username cannot have.
        base_username = normalized_username.replace(" ", "") or "user"
        username = find_unused_username(base_username, used_usernames)
        used_usernames.add(username)
        connection.execute(
            sa.text("UPDATE staff_users SET username = :username WHERE id = :id"),
            {"username": username, "id": user.id},
        )
        if username != normalized_username:
            logger.warning(
                "partner_code=%s: username %a is now %s", user.partner_code, user.username, username
            )


def downgrade() -> None:
    """The cleaned usernames are valid in the previous revision."""
