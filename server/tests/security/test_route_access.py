import pytest
from fastapi.routing import iter_route_contexts

from tests.security.access_table import ACCESS_ROWS, CALLERS, list_http_routes

UPLOAD_ROWS = [row for row in ACCESS_ROWS if '"file"' in row.body_text]


async def generate_unreadable_body():
    pytest.fail("The server read the request body.")
    yield b""


def test_table_has_every_http_route(app):
    routes = list_http_routes(app)

    listed = {(row.method, row.find_route(routes).path) for row in ACCESS_ROWS}

    assert listed == {(method, route.path) for route in routes for method in route.methods}


def test_only_other_routes_are_the_socket_and_the_static_files(app):
    routes = [
        route.original_route for route in iter_route_contexts(app.routes) if not route.methods
    ]

    assert [route.path for route in routes] == ["/ws", "/static"]


@pytest.mark.parametrize("row", ACCESS_ROWS, ids=str)
async def test_each_caller_receives_the_listed_status(world, row):
    request = row.build_request(world.values)

    responses = {caller: await world.send_request(caller, request) for caller in CALLERS}

    statuses = {caller: response.status_code for caller, response in responses.items()}
    assert statuses == row.statuses


@pytest.mark.parametrize("row", UPLOAD_ROWS, ids=str)
async def test_unauthorized_upload_is_refused_unread(world, row):
    path = row.build_request(world.values).path
    headers = {"Content-Type": "multipart/form-data; boundary=x"}
    refusals = {caller: status for caller, status in row.statuses.items() if status in (401, 403)}

    for caller, expected_status in refusals.items():
        client = world.clients[caller]
        response = await client.post(path, content=generate_unreadable_body(), headers=headers)

        assert response.status_code == expected_status


async def test_path_parameter_cannot_imitate_an_upload_route(world):
    body = {"notes": "a" * 2_000_000}

    response = await world.clients["anonymous"].patch("/connections/presentations", json=body)

    assert response.status_code == 413
