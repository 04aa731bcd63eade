"""The route table must cover the whole OpenAPI document."""

import pytest

from kinvass.main import create_unconfigured_app
from tests.authorization.request_template import build_route_key
from tests.authorization.route_table import ROWS

DOCUMENT = create_unconfigured_app().openapi()
OPERATIONS_BY_ROUTE_KEY = {
    build_route_key(method, path): operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def resolve_reference(schema):
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


def contains_uuid(schema):
    schema = resolve_reference(schema)
    subschemas = [*schema.get("anyOf", []), *schema.get("properties", {}).values()]
    if "items" in schema:
        subschemas.append(schema["items"])
    return schema.get("format") == "uuid" or any(map(contains_uuid, subschemas))


def find_id_fields(operation):
    """Return the names of the query parameters and body fields that contain a UUID."""
    schemas_by_field = {
        parameter["name"]: parameter["schema"]
        for parameter in operation.get("parameters", [])
        if parameter["in"] == "query"
    }
    for content in operation.get("requestBody", {}).get("content", {}).values():
        schemas_by_field |= resolve_reference(content["schema"])["properties"]
    return {name for name, schema in schemas_by_field.items() if contains_uuid(schema)}


ID_FIELDS_BY_ROUTE_KEY = {
    route_key: id_fields
    for route_key, operation in OPERATIONS_BY_ROUTE_KEY.items()
    if (id_fields := find_id_fields(operation))
}


def test_table_has_a_row_for_every_route():
    assert {row.get_route_key() for row in ROWS} == set(OPERATIONS_BY_ROUTE_KEY)


@pytest.mark.parametrize("route_key", ID_FIELDS_BY_ROUTE_KEY)
def test_table_sets_every_id_field_of_the_route(route_key):
    rows = [row for row in ROWS if row.get_route_key() == route_key]
    field_names = {name for row in rows for name in row.list_field_names()}

    assert ID_FIELDS_BY_ROUTE_KEY[route_key] <= field_names
