"""Invented bookings. Phone numbers come from the UK and US ranges reserved for fiction."""

import secrets
from datetime import datetime
from random import Random
from uuid import uuid4

from tourcheck.codes import generate_code
from tourcheck.guests.models import Guest, GuestStatus
from tourcheck.guests.service import BOOKING_REF_LENGTH
from tourcheck.tours.models import Tour

# Names that exercise search: accents, particles, punctuation, other scripts and a namesake.
SEARCH_CASE_NAMES = [
    "Amara Okafor",
    "Ana de la Cruz",
    "Chloé Dubois",
    "Daniel O'Brien",
    "Haruto Sato",
    "José Díaz",
    "Maria Garcia",
    "Maria Garcia",
    "Søren Lindqvist",
    "Łukasz Wójcik",
    "Nguyễn Thị Lan",
    "Мария Иванова",
    "王秀英",
]
# Given names and family names of one region.
NAME_GROUPS = [
    (
        "Beatriz João Matilde Gonçalo Leonor Caio",
        "Araújo Conceição Pereira Simões Teixeira Brandão",
    ),
    ("Emily Oliver Grace Noah Isla Henry", "Bennett Clarke MacLeod Walsh Foster-Hill Turner"),
    ("Lucía Mateo Inés Andrés Camila Iñaki", "Muñoz Fernández Ibáñez Rojas Navarro Ortiz"),
    ("Léa Théo Amélie François Zoé Hugo", "Lefèvre Moreau Girard Rousseau Bélanger Petit"),
    ("Jonas Greta Jürgen Hanna Felix Maja", "Müller Weiß Schröder Becker Krüger Vogel"),
    ("Giulia Matteo Chiara Niccolò Elena Luca", "Rossi D'Angelo Ferrari Conti Esposito Greco"),
    ("Freja Bjørn Astrid Mikkel Saga Åke", "Sørensen Nyström Dahl Kjær Berg Holm"),
    ("Priya Arjun Ananya Rohan Meera Vikram", "Sharma Patel Iyer Nair Gupta Reddy"),
    ("Yui Ren Sakura Daiki Mei Kenji", "Tanaka Suzuki Watanabe Kobayashi Ito Mori"),
    ("Chidi Ngozi Kwame Abena Tunde Zainab", "Adeyemi Mensah Eze Boateng Balogun Owusu"),
    ("Layla Karim Nour Youssef Salma Tariq", "Mansour El-Sayed Khalil Nasser Farouk Saleh"),
    ("Zofia Tomáš Katarzyna Jiří Eliška Paweł", "Nowak Kovač Mazur Krejčí Zając Horvat"),
]
REMARKS = [
    "Wheelchair",
    "Nut allergy",
    "Vegetarian lunch",
    "Child seat for a 3-year-old",
    "Pick up at Hotel Avenida",
]
REMARK_PROBABILITY = 0.15
PARTY_SIZES = [1, 1, 1, 2, 2, 2, 2, 3, 4]
FREE_SEAT_COUNT = 4


def generate_name(random: Random) -> str:
    given_names, family_names = random.choice(NAME_GROUPS)
    return f"{random.choice(given_names.split())} {random.choice(family_names.split())}"


def generate_names(random: Random, name_count: int) -> list[str]:
    fixed_names = SEARCH_CASE_NAMES if name_count > len(SEARCH_CASE_NAMES) else []
    return fixed_names + [generate_name(random) for _ in range(name_count - len(fixed_names))]


def generate_phone(random: Random) -> str | None:
    uk_phone = f"+447700900{random.randrange(1000):03}"
    us_phone = f"+120255501{random.randrange(100):02}"
    return random.choices([uk_phone, us_phone, None], weights=[6, 3, 1])[0]


def generate_remark(random: Random) -> str | None:
    return random.choice(REMARKS) if random.random() < REMARK_PROBABILITY else None


def generate_booking_refs(booking_count: int) -> set[str]:
    booking_refs: set[str] = set()
    while len(booking_refs) < booking_count:
        booking_refs.add(generate_code(BOOKING_REF_LENGTH))
    return booking_refs


def build_guests(tour: Tour, booking_count: int, created_at: datetime) -> list[Guest]:
    """Build booked guests that fit into the tour's capacity."""
    random = Random(tour.id.int)
    remaining_seat_count = max(tour.capacity - booking_count - FREE_SEAT_COUNT, 0)
    booking_refs = generate_booking_refs(booking_count)
    guests = []
    for full_name in generate_names(random, booking_count):
        party_size = min(random.choice(PARTY_SIZES), 1 + remaining_seat_count)
        remaining_seat_count -= party_size - 1
        guests.append(
            Guest(
                id=uuid4(),
                tour_id=tour.id,
                booking_ref=booking_refs.pop(),
                full_name=full_name,
                phone=generate_phone(random),
                party_size=party_size,
                remark=generate_remark(random),
                status=GuestStatus.BOOKED,
                qr_token=secrets.token_urlsafe(16),
                created_at=created_at,
                updated_at=created_at,
                version=tour.increment_version(),
            )
        )
    return guests
