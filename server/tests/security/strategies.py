"""Hypothesis strategies for extreme and malformed values of the OpenAPI document's schemas."""

import json
import os
from pathlib import Path

from hypothesis import HealthCheck, Phase, settings
from hypothesis import strategies as st

from lapel.pagination import encode_cursor

OPENAPI = json.loads(Path(__file__).parents[2].joinpath("openapi.json").read_text("utf-8"))
# Multiplies every example count, for an occasional deep run.
FUZZ_SCALE = int(os.environ.get("FUZZ_SCALE", "1"))

NIL_UUID = "00000000-0000-0000-0000-000000000000"
NUMBERS = [0, -1, 2**31 - 1, 2**31, 2**63, -(2**63) - 1, 10**400, 0.5, float("nan"), float("inf")]
TEXTS = [
    *["\x00", "\ud800", "", " ", "\r\nBcc: a@example.org", "'\"\\", "%_", "a:* & !(b | '", "{0}"],
    *["<script>", "=1+1", "../..", "İß", "\u202e\u0301", "²", "٣", "9" * 19, "ﷺ" * 40, "a " * 99],
]
INSTANTS = [
    *["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2031-02-30T09:00:00Z"],
    *["1900-01-01T00:00:00+14:00", "2199-12-31T23:59:59-12:00", "2031-03-18T09:00:00"],
]
TEXTS_BY_FORMAT = {
    "date": ["0001-01-01", "1900-01-01", "2032-02-29", "2199-12-31", "9999-12-31"],
    "date-time": INSTANTS,
    "email": [
        *["MEMBER@example.org", "staff@example.org", "İ@ß.example.org", "Name <a@example.org>"],
        *["a" * 300 + "@example.org", "a\x00@example.org", "a@xn--.example.org"],
    ],
}
TEXTS_BY_NAME = {
    "columnMapping": ['{"email": "\\u0000"}', '{"\\ud800": ""}', '{"title": ""}', "[" * 5000],
    "currency": ["jpy", "KWD", "XXX", "ﬂR"],
    "timezone": ["Pacific/Kiritimati", "America/Coyhaique", "EST", "Factory", "../UTC"],
    "cursor": [
        encode_cursor([*values, NIL_UUID] if has_id else values)
        for values, has_id in [
            *(([instant], True) for instant in INSTANTS),
            *(([2**63, instant], True) for instant in INSTANTS[:2]),
            *(([value], has_id) for value in [2**31, 2**63, "\x00"] for has_id in (True, False)),
            ([0, INSTANTS[0]], True),
            ([2**31, "\x00"], True),
        ]
    ],
}

any_text = st.sampled_from(TEXTS) | st.text(st.characters(), max_size=20)
any_value = st.sampled_from([None, True, [], {}, [[None]], {"a": []}, *NUMBERS, *TEXTS])


def configure_fuzzing(example_count):
    """Return reproducible settings. A failure names its request, so nothing is shrunk."""
    return settings(
        max_examples=example_count * FUZZ_SCALE,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )


def resolve_schema(schema):
    """Follow a reference, and reduce an optional type to its non-null member."""
    if "$ref" in schema:
        return OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def build_text_strategy(name, schema, known_ids):
    if schema.get("format") == "uuid":
        return st.sampled_from([NIL_UUID, *known_ids])
    texts = schema.get("enum") or TEXTS_BY_FORMAT.get(schema.get("format"), TEXTS_BY_NAME.get(name))
    if texts:
        return st.sampled_from(texts)
    # Distinct four-byte characters, which PostgreSQL cannot compress to fit an index entry.
    length = schema.get("maxLength", 3000)
    incompressible = "".join(chr(0x20000 + index * 7919 % 40000) for index in range(length))
    return any_text | st.sampled_from([incompressible, "ﷺ" * length])


def build_typed_strategy(name, schema, known_ids):
    """Generate extreme values of the type of `schema`, many of which pass validation."""
    schema = resolve_schema(schema)
    match schema.get("type"):
        case "boolean":
            return st.booleans()
        case "integer" | "number":
            bounds = [int(schema[key]) for key in ("minimum", "maximum") if key in schema]
            return st.sampled_from(bounds or NUMBERS) | st.sampled_from(NUMBERS)
        case "array":
            items = build_typed_strategy(name, schema["items"], known_ids)
            return st.lists(items, max_size=3) | items.map(lambda item: [item, item])
        case "object":
            properties = schema.get("properties", {}).items()
            return st.fixed_dictionaries(
                {key: build_typed_strategy(key, value, known_ids) for key, value in properties}
            )
    return build_text_strategy(name, schema, known_ids)


@st.composite
def draw_value(draw, name, schema, known_ids):
    has_wrong_type = draw(st.sampled_from([False, False, False, True]))
    return draw(any_value if has_wrong_type else build_typed_strategy(name, schema, known_ids))


@st.composite
def draw_corruption(draw, content):
    """Overwrite a few bytes of `content`, or truncate it."""
    random = draw(st.randoms(use_true_random=True))
    index = random.randrange(len(content))
    replacement = random.choice([b"\x00" * 4, b"\xff" * 4, random.randbytes(1)])
    overwritten = content[:index] + replacement + content[index + len(replacement) :]
    return random.choice([overwritten, overwritten, content[:index]])


@st.composite
def draw_variants(draw, body, schema, known_ids):
    """Return one copy of the valid `body` for each field, in which only that field is replaced."""
    field_schemas = {name: {} for name in body} | resolve_schema(schema).get("properties", {})
    variants = []
    for name, field_schema in field_schemas.items():
        values = [draw(draw_value(name, field_schema, known_ids))]
        match body.get(name):
            case (str(file_name), bytes(content)):
                values.append((file_name, draw(draw_corruption(content))))
            case [dict(item)]:
                items = draw(draw_variants(item, field_schema.get("items", {}), known_ids))
                values.extend([item] for item in items)
        variants.extend(body | {name: value} for value in values)
    return variants
