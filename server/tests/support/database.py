"""Direct database access, for the states and interleavings that the API cannot produce."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import timedelta

from sqlalchemy import create_engine, func, select, text, update
from sqlalchemy.orm import sessionmaker

from dev.server_process import wait_until
from tests.support.builders import PASSWORD, build_guest, generate_id
from tourcheck.clock import get_current_time
from tourcheck.database import build_sqlalchemy_url
from tourcheck.guests import schemas
from tourcheck.guests.models import Guest
from tourcheck.hashing import crypt_context
from tourcheck.metadata import metadata
from tourcheck.partners.models import Partner
from tourcheck.staff.models import StaffUser
from tourcheck.tours.models import Tour

BLOCKED_QUERY_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def build_row_lock(model, row_id):
    return select(model.id).where(model.id == row_id).with_for_update()


class Database:
    def __init__(self, database_url):
        self.engine = create_engine(build_sqlalchemy_url(database_url))
        self.begin = sessionmaker(self.engine, expire_on_commit=False).begin

    def close(self):
        self.engine.dispose()

    def insert_row(self, row):
        with self.begin() as db_session:
            db_session.add(row)
        return row

    def insert_partner(self, time_zone="Europe/Lisbon"):
        code = generate_id().upper()
        return self.insert_row(Partner(name="Harbor Tours", code=code, time_zone=time_zone))

    def insert_user(self, partner, username, role="guide", **fields):
        return self.insert_row(
            StaffUser(
                partner_id=partner.id,
                username=username,
                display_name=username.title(),
                role=role,
                password_hash=crypt_context.hash(PASSWORD),
                **fields,
            )
        )

    def insert_guests(self, tour, guest_count):
        """Insert guests that were booked a day ago, and return them as the API would."""
        created_at = get_current_time() - timedelta(days=1)
        with self.begin() as db_session:
            tour_row = db_session.get(Tour, tour["id"])
            guests = [
                Guest(
                    **build_guest(tour, booking_ref=generate_id()[:32], status="booked"),
                    created_at=created_at,
                    updated_at=created_at,
                    version=tour_row.increment_version(),
                )
                for _ in range(guest_count)
            ]
            db_session.add_all(guests)
        return [schemas.Guest.model_validate(guest).model_dump(mode="json") for guest in guests]

    def update_rows(self, model, condition, **values):
        with self.begin() as db_session:
            db_session.execute(update(model).where(condition).values(**values))

    def expire_rows(self, model, condition):
        self.update_rows(model, condition, expires_at=get_current_time())

    def select_value(self, query):
        with self.begin() as db_session:
            return db_session.scalars(query).one()

    def count_rows(self, model, *conditions):
        return self.select_value(select(func.count()).select_from(model).where(*conditions))

    def dump_rows(self):
        """Return the text of every row of every table."""
        selects = [f"SELECT {table_name}::text FROM {table_name}" for table_name in metadata.tables]
        with self.begin() as db_session:
            return "\n".join(db_session.scalars(text(" UNION ALL ".join(selects))))

    def wait_for_blocked_queries(self, query_count):
        wait_until(lambda: self.select_value(BLOCKED_QUERY_COUNT) >= query_count)

    @contextmanager
    def block_requests(self, lock_statement, requests):
        """Start the requests in order and yield their futures while all wait for the lock."""
        with ThreadPoolExecutor(len(requests)) as executor, self.begin() as db_session:
            db_session.execute(lock_statement)
            futures = []
            for request in requests:
                futures.append(executor.submit(request))
                self.wait_for_blocked_queries(len(futures))
            yield futures

    def race_requests(self, lock_statement, requests):
        """Return the results of requests whose transactions are all open at the same time."""
        with self.block_requests(lock_statement, requests) as futures:
            pass
        return [future.result() for future in futures]
