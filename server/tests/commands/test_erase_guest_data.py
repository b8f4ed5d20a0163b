import pytest

from tests.support.builders import build_scan
from tests.support.client import pick_fields
from tourcheck.deltas.row_cache import MIN_ROW_COUNT

TOUR_DATE = "2020-03-31"


def create_checked_in_tour(client, tour_date):
    tour = client.create_tour(tour_date=tour_date)
    guest = client.create_guest(tour, phone="+447700900412", remark="Uses a wheelchair")
    client.create_guest(tour, phone="+447700900413")
    client.sync_action(build_scan(guest, lat=38.7, lng=-9.1))
    return tour


@pytest.fixture
def tour(supervisor):
    return create_checked_in_tour(supervisor, TOUR_DATE)


@pytest.fixture
def command(partner):
    return f"erase-guest-data --partner-code {partner.code.lower()} --before 2020-04-01"


def test_counts_precede_confirmation_prompt(run_cli, command, tour, capsys):
    run_cli(command, stdin="yes\n")

    assert capsys.readouterr().out.startswith(
        "Tours before 2020-04-01: 1\nPhone numbers: 2\nRemarks: 1\nEvent positions: 1\nErase"
    )


def test_erases_phones_remarks_and_positions_of_closed_tour(run_cli, command, supervisor, tour):
    supervisor.close_tour(tour, lat=38.7, lng=-9.1)

    run_cli(command, stdin=" Yes \n")

    delta = supervisor.get_delta(tour)
    guest_fields = {pick_fields(guest, "full_name", "phone", "remark") for guest in delta["guests"]}
    assert guest_fields == {("José Díaz", None, None)}
    assert {pick_fields(event, "lat", "lng") for event in delta["events"]} == {(None, None)}


def test_next_delta_carries_erased_guests(run_cli, command, supervisor, tour):
    cursor = supervisor.get_version(tour)

    run_cli(f"{command} --yes")

    assert len(supervisor.get_delta(tour, since_version=cursor)["guests"]) == 2


def test_erased_position_is_not_served_from_row_cache(run_cli, command, supervisor, database):
    tour = supervisor.create_tour(tour_date=TOUR_DATE)
    guests = database.insert_guests(tour, MIN_ROW_COUNT)
    supervisor.sync_action(build_scan(guests[0], lat=38.7, lng=-9.1))
    supervisor.get_delta(tour)

    run_cli(f"{command} --yes")

    assert pick_fields(supervisor.get_delta(tour)["events"][0], "lat", "lng") == (None, None)


def test_repeat_changes_nothing(run_cli, command, supervisor, tour):
    run_cli(f"{command} --yes")
    expected_delta = supervisor.get_delta(tour)

    run_cli(f"{command} --yes")

    assert supervisor.get_delta(tour) == expected_delta


@pytest.mark.parametrize("answer", ["no\n", "\n", ""])
def test_erases_nothing_without_confirmation(run_cli, command, supervisor, tour, answer):
    expected_delta = supervisor.get_delta(tour)

    with pytest.raises(SystemExit, match="Nothing was erased"):
        run_cli(command, stdin=answer)

    assert supervisor.get_delta(tour) == expected_delta


def test_keeps_tour_on_given_date(run_cli, command, supervisor, tour):
    kept_tour = create_checked_in_tour(supervisor, "2020-04-01")
    expected_delta = supervisor.get_delta(kept_tour)

    run_cli(f"{command} --yes")

    assert supervisor.get_delta(kept_tour) == expected_delta


def test_keeps_tour_of_other_partner(run_cli, command, other_partner_supervisor, tour):
    kept_tour = create_checked_in_tour(other_partner_supervisor, TOUR_DATE)
    expected_delta = other_partner_supervisor.get_delta(kept_tour)

    run_cli(f"{command} --yes")

    assert other_partner_supervisor.get_delta(kept_tour) == expected_delta


@pytest.mark.parametrize(
    ("before", "expected_message"),
    [("2206-01-01", "before=2206-01-01 is in the future"), ("01/04/2020", "before: .*valid date")],
)
def test_invalid_date_exits_with_cause(run_cli, partner, before, expected_message):
    with pytest.raises(SystemExit, match=expected_message):
        run_cli(f"erase-guest-data --partner-code {partner.code} --before {before} --yes")
