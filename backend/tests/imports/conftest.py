import pytest

from kinvass.imports import stored_voters


@pytest.fixture(params=[stored_voters.MAX_INDEX_LOOKUP_COUNT, 0], ids=["index", "scan"])
def each_lookup_method(request, monkeypatch):
    """Run the test with the queries of a small file, and with those of a large one."""
    monkeypatch.setattr(stored_voters, "MAX_INDEX_LOOKUP_COUNT", request.param)
