import pytest

from tests.support.api import create_school


@pytest.fixture(scope="session")
def previewer(client):
    """The administrator of a school that stays empty, shared by tests that write nothing."""
    return create_school(client)
