"""Properties of the pure sync rules, over every short history and action sequence of one guest."""

from dataclasses import dataclass, replace
from functools import cache
from types import SimpleNamespace
from typing import NamedTuple

from tests.support.builders import build_sequence, generate_id
from tourcheck.guests.models import EventMethod, GuestStatus
from tourcheck.guests.status import ALLOWED_TRANSITIONS
from tourcheck.late_changes.rules import get_offered_status, is_offered
from tourcheck.sync.rules import APPLIED, ActionSequence, decide_sequence
from tourcheck.sync.schemas import SyncAction
from tourcheck.tours.models import TourStatus

GUEST = {"id": generate_id(), "tour_id": generate_id(), "qr_token": "A" * 22, "version": 0}


class Entry(NamedTuple):
    to_status: GuestStatus
    actor_id: str
    version: int
    method: EventMethod = EventMethod.MANUAL
    device_id: str = "device"
    at: str = "close time"


class Batch(NamedTuple):
    actor_id: str
    base_version: int
    steps: tuple[str, ...]


@dataclass(frozen=True)
class GuestState:
    events: tuple[Entry, ...] = ()
    late_changes: tuple[Entry, ...] = ()
    tour_status: TourStatus = TourStatus.OPEN

    @property
    def statuses(self):
        """The guest's status at each version."""
        return [GuestStatus.BOOKED, *(event.to_status for event in self.events)]

    def build_entry(self, to_status, actor_id, **fields):
        return Entry(to_status, actor_id, len(self.events + self.late_changes) + 1, **fields)


@cache
def parse_step(step):
    return SyncAction.model_validate(build_sequence(GUEST, step)[0])


def sync_batch(state, batch):
    session = SimpleNamespace(user=SimpleNamespace(id=batch.actor_id), device_id="device")
    tour = SimpleNamespace(id=GUEST["tour_id"], status=state.tour_status, closed_at="close time")
    guest = SimpleNamespace(**GUEST, status=state.statuses[-1], deleted_at=None)
    actions = [parse_step(step) for step in batch.steps]
    sequence = ActionSequence(session, batch.base_version, actions)
    decisions = decide_sequence(sequence, tour, guest, state.events, state.late_changes)
    for action, decision in zip(actions, decisions, strict=True):
        entry = state.build_entry(action.payload.to_status, batch.actor_id)
        if decision == APPLIED:
            state = replace(state, events=(*state.events, entry))
        if decision.is_late_change:
            state = replace(state, late_changes=(*state.late_changes, entry))
    return state


def close_tour(state):
    events = state.events
    if state.statuses[-1] is GuestStatus.BOOKED:
        events += (state.build_entry(GuestStatus.NO_SHOW, "closer", method=EventMethod.CLOSE),)
    return GuestState(events, tour_status=TourStatus.CLOSED)


def get_status_after_recording(state):
    if state.late_changes and is_offered(state.late_changes[-1].to_status, state.statuses[-1]):
        return get_offered_status(state.late_changes[-1].to_status)
    return state.statuses[-1]


def generate_steps(status, max_length):
    """Yield each sequence of 1 to max_length steps that the app allows from status."""
    is_scannable = status in (GuestStatus.BOOKED, GuestStatus.NO_SHOW)
    for step in [*sorted(ALLOWED_TRANSITIONS[status]), *(["scan"] if is_scannable else [])]:
        yield (step,)
        if max_length > 1:
            for later_steps in generate_steps(parse_step(step).payload.to_status, max_length - 1):
                yield (step, *later_steps)


def generate_states(max_event_count):
    yield GuestState()
    for steps in generate_steps(GuestStatus.BOOKED, max_event_count):
        if "scan" not in steps:
            yield sync_batch(GuestState(), Batch("colleague", 0, steps))


def generate_batches(state, actor_id, max_length):
    for base_version, status in enumerate(state.statuses):
        for steps in generate_steps(status, max_length):
            yield Batch(actor_id, base_version, steps)


def test_sequence_that_returns_to_start_status_keeps_unseen_change():
    cases = [
        (state, batch)
        for state in generate_states(max_event_count=3)
        for batch in generate_batches(state, "sender", max_length=4)
        if batch.base_version < len(state.events)
        and parse_step(batch.steps[-1]).payload.to_status is state.statuses[batch.base_version]
    ]

    counterexamples = [
        (state, batch) for state, batch in cases if sync_batch(state, batch) != state
    ]

    assert (len(cases), counterexamples[:1]) == (1461, [])


def test_recording_late_changes_equals_syncing_before_close():
    cases = [
        (state, first_batch, second_batch)
        for state in generate_states(max_event_count=2)
        for first_batch in generate_batches(state, "sender", max_length=2)
        for actor_id in ["sender", "colleague"]
        for second_batch in generate_batches(state, actor_id, max_length=2)
    ]

    counterexamples = [
        (state, first, second)
        for state, first, second in cases
        if get_status_after_recording(sync_batch(sync_batch(close_tour(state), first), second))
        is not close_tour(sync_batch(sync_batch(state, first), second)).statuses[-1]
    ]

    assert (len(cases), counterexamples[:1]) == (16028, [])
