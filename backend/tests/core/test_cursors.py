from base64 import urlsafe_b64encode


def test_cursor_with_an_integer_outside_the_column_range_returns_422(team):
    task = team.add_task(assignees=[team.volunteer])
    cursor = urlsafe_b64encode(f"[{2**70}]".encode()).decode()

    response = team.manager.get(f"/tasks/{task.id}/voters", params={"cursor": cursor})

    assert response.status_code == 422
