"""Generates requests from OpenAPI schemas: a plausible one, then one bad value at a time."""

from urllib.parse import quote

from tests.support.operations import OPENAPI
from tests.support.salon import create_id

ANY_TYPE_VALUES = [None, [], True]
BAD_VALUES = {
    "string": ["", " ", "\0", "\ud800", "x" * 5000, "'; --%_\\", "a\r\nBcc: b@c.example", "😀"],
    "uuid": ["1", "00000000-0000-0000-0000-000000000000"],
    "decimal": ["-1", "0", "1e999", "1e-999", "NaN", "0.001", "9999999.99", "1,5", 1e308],
    "integer": [-1, 0, 2**31, 10**30, 1.5],
    "date": ["0001-01-01", "2000-01-01", "2099-12-31", "9999-12-31", "2027-02-30", "2027-03-14"],
    "date-time": [
        "0001-01-01T00:00:00+14:00",
        "2000-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59-12:00",
        "2027-01-08T12:00:00",
    ],
    "time": ["00:00", "24:00", "23:59", "12:00Z", "02:30"],
    "array": [[None], [{}] * 300],
}
PLAUSIBLE_VALUES = {
    "string": "text",
    "email": "erin@example.com",
    "decimal": "100.00",
    "integer": 1,
    "boolean": True,
    "date": "2027-01-11",
    "date-time": "2027-01-08T12:00:00-05:00",
    "time": "09:00",
}


def resolve_schema(schema):
    if "$ref" in schema:
        return OPENAPI["components"]["schemas"][schema["$ref"].rsplit("/", 1)[1]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def get_kind(schema):
    return "time" if ":" in schema.get("pattern", "") else schema.get("format", schema.get("type"))


def build_value(name, schema, known_values):
    schema = resolve_schema(schema)
    if name in known_values:
        return known_values[name]
    if "enum" in schema:
        return schema["enum"][0]
    match get_kind(schema):
        case "object":
            return {
                key: build_value(key, value, known_values)
                for key, value in schema["properties"].items()
                if key in schema.get("required", []) or key in known_values
            }
        case "array":
            return [build_value("", schema["items"], known_values)]
        case "uuid":
            return create_id()
        case kind:
            return PLAUSIBLE_VALUES[kind]


def list_mutations(value, schema):
    """Yield copies of `value` in which one leaf, or `value` itself, is bad."""
    schema = resolve_schema(schema)
    kind = get_kind(schema)
    yield from ANY_TYPE_VALUES + schema.get("enum", [])
    yield from BAD_VALUES.get(kind, BAD_VALUES["string"])
    if kind == "object":
        for key, child_schema in schema["properties"].items():
            for child in list_mutations((value or {}).get(key), child_schema):
                yield (value or {}) | {key: child}
    if kind == "array" and value:
        yield from ([child] for child in list_mutations(value[0], schema["items"]))


def generate_requests(operation, known_values):
    """Yield `(url, query, body)`."""
    specification = operation.specification
    parameters = specification.get("parameters", [])
    content = specification.get("requestBody", {}).get("content", {})
    body_schema = content.get("application/json", {}).get("schema")

    def build_request():
        request = {"path": {}, "query": {}, "body": None}
        for item in parameters:
            if item.get("required"):
                value = build_value(item["name"], item["schema"], known_values)
                request[item["in"]][item["name"]] = value
        if body_schema:
            request["body"] = build_value("", body_schema, known_values)
        return request

    def render_request(request):
        path = {key: quote(encode_text(value), safe="") for key, value in request["path"].items()}
        query = {key: encode_text(value) for key, value in request["query"].items()}
        return operation.path.format(**path), query, request["body"]

    for item in parameters:
        for value in list_mutations(None, item["schema"]):
            request = build_request()
            request[item["in"]][item["name"]] = value
            yield render_request(request)
    if body_schema:
        for body in list_mutations(build_request()["body"], body_schema):
            yield render_request(build_request() | {"body": renew_id(body)})


def encode_text(value):
    return str(value).encode(errors="replace").decode()


def renew_id(body):
    """Give each request a new valid `id`, or it would be answered as a retry of the first."""
    if isinstance(body, dict) and len(str(body.get("id"))) == 36:
        return body | {"id": create_id()}
    return body
