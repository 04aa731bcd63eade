from kinvass.events import stream


def test_idle_socket_receives_a_heartbeat(client, builder, monkeypatch):
    monkeypatch.setattr(stream, "HEARTBEAT_INTERVAL_SECONDS", 0.1)

    with client.websocket_connect("/events") as socket:
        socket.send_json({"token": builder.create_actor().token})
        messages = [socket.receive_json() for _ in range(3)]

    assert {"type": "events", "events": []} in messages


def test_socket_closes_if_no_token_arrives(client, monkeypatch):
    monkeypatch.setattr(stream, "AUTHENTICATION_TIMEOUT_SECONDS", 0.1)

    with client.websocket_connect("/events") as socket:
        assert socket.receive()["code"] == 1008
