"""Replaces each value of each successful request in the access table, one value at a time."""

from dataclasses import replace

import pytest
from hypothesis import given, note
from hypothesis import strategies as st

from tests.security.access_table import ACCESS_ROWS, list_http_routes
from tests.security.strategies import OPENAPI, configure_fuzzing, draw_variants

SUCCESSFUL_ROWS = [row for row in ACCESS_ROWS if min(row.statuses.values()) < 300]


@pytest.fixture(scope="module")
def routes(app):
    return list_http_routes(app)


@pytest.fixture(scope="module")
def passed_requests():
    """Examples often share a value, and repeating its request would only cost time."""
    return set()


def build_parameter_schema(operation, location):
    parameters = [item for item in operation.get("parameters", []) if item["in"] == location]
    return {"properties": {item["name"]: item["schema"] for item in parameters}}


def find_body_schema(operation):
    contents = operation.get("requestBody", {}).get("content", {}).values()
    return next((content["schema"] for content in contents), {})


@st.composite
def draw_requests(draw, request, route, known_ids):
    """A route outside the OpenAPI document has no schemas, so its values count as text."""
    operation = OPENAPI["paths"].get(route.path, {}).get(request.method.lower(), {})
    path_values = route.path_regex.match(request.path).groupdict()
    paths = draw_variants(path_values, build_parameter_schema(operation, "path"), known_ids)
    queries = draw_variants(request.query, build_parameter_schema(operation, "query"), known_ids)
    bodies = draw_variants(request.body or {}, find_body_schema(operation), known_ids)
    return [
        *(replace(request, path=route.path.format(**values)) for values in draw(paths)),
        *(replace(request, query=query) for query in draw(queries)),
        *(replace(request, body=body) for body in draw(bodies)),
    ]


@pytest.mark.parametrize("row", SUCCESSFUL_ROWS, ids=str)
@configure_fuzzing(example_count=6)
@given(data=st.data())
async def test_no_value_causes_a_server_error(world, routes, passed_requests, row, data):
    caller = "member" if row.statuses["member"] < 300 else "staff"
    known_ids = [str(value) for name, value in world.values.items() if name.endswith("_id")]
    requests = draw_requests(row.build_request(world.values), row.find_route(routes), known_ids)

    for request in data.draw(requests):
        if repr(request) in passed_requests:
            continue
        note(f"Sending {request!a:.500}")
        response = await world.send_request(caller, request)

        assert response.status_code < 500
        passed_requests.add(repr(request))
