"""The system administrator's commands. DATABASE_URL selects the database."""

import asyncio
import getpass
import sys
from argparse import ArgumentParser, Namespace
from collections.abc import Awaitable, Callable, Sequence

from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.accounts.schemas import UserProvision
from tourcheck.accounts.service import provision_user
from tourcheck.auth.schemas import PasswordReset
from tourcheck.auth.service import reset_password
from tourcheck.config import DatabaseSettings, load_settings
from tourcheck.database import open_transaction
from tourcheck.errors import DomainError
from tourcheck.guests.retention import count_erasable_values, erase_past_guest_data
from tourcheck.guests.schemas import ErasureRequest
from tourcheck.partners.schemas import PartnerCreate
from tourcheck.partners.service import create_partner
from tourcheck.staff.models import StaffRole

Command = Callable[[AsyncSession, Namespace], Awaitable[str]]


async def run_create_partner(db_session: AsyncSession, arguments: Namespace) -> str:
    partner = await create_partner(db_session, PartnerCreate.model_validate(vars(arguments)))
    return f"Created partner {partner.code}"


async def run_create_user(db_session: AsyncSession, arguments: Namespace) -> str:
    user = await provision_user(db_session, UserProvision.model_validate(vars(arguments)))
    return f"Created {user.role} {user.username}"


async def run_reset_password(db_session: AsyncSession, arguments: Namespace) -> str:
    user = await reset_password(db_session, PasswordReset.model_validate(vars(arguments)))
    return f"Reset the password of {user.username} and revoked their sessions and passkeys"


async def preview_erasure(db_session: AsyncSession, arguments: Namespace) -> str:
    request = ErasureRequest.model_validate(vars(arguments))
    counts = await count_erasable_values(db_session, request)
    return (
        f"Tours before {request.before}: {counts.tour_count}\n"
        f"Phone numbers: {counts.phone_count}\n"
        f"Remarks: {counts.remark_count}\n"
        f"Event positions: {counts.position_count}"
    )


async def run_erase_guest_data(db_session: AsyncSession, arguments: Namespace) -> str:
    request = ErasureRequest.model_validate(vars(arguments))
    await erase_past_guest_data(db_session, request)
    return f"Erased the phone numbers, remarks and event positions of tours before {request.before}"


def build_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="python -m tourcheck", description=__doc__)
    commands = parser.add_subparsers(required=True)

    account_options = ArgumentParser(add_help=False)
    account_options.add_argument("--partner-code", required=True)
    account_options.add_argument("--username", required=True)
    account_options.add_argument(
        "--password-stdin", action="store_true", help="read the password from standard input"
    )

    command = commands.add_parser("create-partner", help="create a tour company")
    command.add_argument("--name", required=True)
    command.add_argument("--code", required=True, help="the partner code typed at sign-in")
    command.add_argument("--time-zone", required=True, help="IANA name, such as Europe/Lisbon")
    command.set_defaults(run=run_create_partner)

    command = commands.add_parser(
        "create-user", parents=[account_options], help="create a staff user with a password"
    )
    command.add_argument("--display-name", required=True)
    command.add_argument("--role", required=True, choices=[role.value for role in StaffRole])
    command.add_argument("--email", help="the address for invitation codes")
    command.set_defaults(run=run_create_user)

    command = commands.add_parser(
        "reset-password", parents=[account_options], help="set a staff user's password"
    )
    command.set_defaults(run=run_reset_password)

    command = commands.add_parser(
        "erase-guest-data", help="erase phone numbers, remarks and event positions of past tours"
    )
    command.add_argument("--partner-code", required=True)
    command.add_argument("--before", required=True, help="the first date to keep, as YYYY-MM-DD")
    command.add_argument("--yes", action="store_true", help="do not ask for confirmation")
    command.set_defaults(run=run_erase_guest_data)
    return parser


def read_password(is_from_stdin: bool) -> str:
    if is_from_stdin:
        return sys.stdin.readline().rstrip("\r\n")
    password = getpass.getpass("Password: ")
    if getpass.getpass("Repeat password: ") != password:
        sys.exit("error: the two passwords differ")
    return password


def confirm_erasure() -> None:
    print("Erase these values? This cannot be undone. [y/N] ", end="", flush=True)
    if sys.stdin.readline().strip().lower() not in ("y", "yes"):
        sys.exit("Nothing was erased")


async def run_command(database_url: str, command: Command, arguments: Namespace) -> str:
    async with open_transaction(database_url) as db_session:
        return await command(db_session, arguments)


def main(argv: Sequence[str] | None = None) -> None:
    arguments = build_parser().parse_args(argv)
    settings = load_settings(DatabaseSettings)
    if "password_stdin" in arguments:
        arguments.password = read_password(arguments.password_stdin)
    try:
        if arguments.run is run_erase_guest_data:
            print(asyncio.run(run_command(settings.database_url, preview_erasure, arguments)))
            if not arguments.yes:
                confirm_erasure()
        print(asyncio.run(run_command(settings.database_url, arguments.run, arguments)))
    except ValidationError as error:
        sys.exit("\n".join(f"error: {item['loc'][0]}: {item['msg']}" for item in error.errors()))
    except DomainError as error:
        sys.exit(f"error: {error}")
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(f"error: {cause}. Check DATABASE_URL and run `alembic upgrade head`.")
