from kinvass.rate_limits import RateLimiter
from tests.support.servers import LOOPBACK_ADDRESS, find_free_port


def test_limited_route_returns_503_when_redis_is_unreachable(client, team):
    client.app.state.rate_limiter = RateLimiter(f"redis://{LOOPBACK_ADDRESS}:{find_free_port()}")

    response = team.volunteer.get(f"/voters/{team.add_voter().id}")

    assert response.status_code == 503
