"""Reads access_table.txt, and sends its requests."""

import json
from dataclasses import dataclass
from pathlib import Path
from string import Template
from urllib.parse import parse_qsl, quote, urlencode

from fastapi.routing import iter_route_contexts

from tests.security.uploads import UPLOADS

CALLERS = ["anonymous", "attendee", "member", "other_member", "staff"]


@dataclass(frozen=True)
class Request:
    method: str
    path: str
    query: dict
    encoding: str | None
    body: object

    async def send(self, client):
        url = quote(self.path, errors="surrogatepass")
        if self.query:
            url += "?" + urlencode(self.query, errors="surrogatepass")
        return await client.request(self.method, url, **self.encode_body())

    def encode_body(self):
        if self.encoding == "json":
            # Unlike the client's encoder, `dumps` accepts NaN and lone surrogates.
            headers = {"Content-Type": "application/json"}
            return {"content": json.dumps(self.body), "headers": headers}
        if self.encoding == "form":
            return {"files": {name: encode_part(value) for name, value in self.body.items()}}
        return {}


def encode_part(value):
    """Return the file name and content of a multipart field. A file already is such a tuple."""
    return value if isinstance(value, tuple) else (None, str(value).encode(errors="surrogatepass"))


@dataclass(frozen=True)
class AccessRow:
    statuses: dict[str, int]
    method: str
    url: str
    encoding: str | None = None
    body_text: str = "null"

    def __str__(self):
        return f"{self.method} {self.url}"

    def build_request(self, values):
        path, _, query = Template(self.url).substitute(values).partition("?")
        body = json.loads(Template(self.body_text).substitute(values))
        if body and "file" in body:
            body["file"] = (body["file"], UPLOADS[body["file"]])
        return Request(self.method, path, dict(parse_qsl(query)), self.encoding, body)

    def find_route(self, routes):
        """Return the first of `routes` that matches, as the router would."""
        path = self.url.partition("?")[0]
        candidates = (route for route in routes if self.method in route.methods)
        return next(route for route in candidates if route.path_regex.match(path))


def list_http_routes(app):
    return [route for route in iter_route_contexts(app.routes) if route.methods]


def parse_row(line):
    fields = line.split(maxsplit=len(CALLERS) + 3)
    statuses = {caller: int(fields.pop(0)) for caller in CALLERS}
    return AccessRow(statuses, *fields)


ACCESS_ROWS = [
    parse_row(line)
    for line in Path(__file__).with_suffix(".txt").read_text().splitlines()
    if line and not line.startswith("#")
]
