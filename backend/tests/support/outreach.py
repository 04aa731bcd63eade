from uuid import uuid4


def post_outreach(actor, voter, **fields):
    """Log a reached call through the API. `fields` have the request's camelCase names."""
    body = {"clientId": uuid4(), "voterId": voter.id, "method": "call", "result": "reached"}
    return actor.post("/outreach", json=body | fields)
