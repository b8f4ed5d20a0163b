import pytest


@pytest.fixture
def open_new_server_socket(start_server, create_client, partner, guide):
    """Opens the guide's socket on a server that starts with the test's patched constants."""
    return lambda: create_client(start_server()).sign_in(partner, "gina").open_socket()


@pytest.fixture
def socket(guide):
    with guide.open_socket() as socket:
        yield socket
