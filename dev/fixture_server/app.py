"""The entry point of `npm run dev:fixtures`. A session token is the name of a role."""

import csv
from io import StringIO
from typing import Annotated, Any

from fastapi import Body, FastAPI, Request, Response, WebSocket
from fastapi.datastructures import QueryParams
from fastapi.responses import JSONResponse
from starlette.routing import compile_path

from dev.fixture_server.responses import FIXTURES, build_responses

RESPONSES_BY_ROLE = {role: build_responses(role) for role in ("employee", "manager")}
ROLES_BY_USERNAME = {FIXTURES["auth"][role]["username"]: role for role in RESPONSES_BY_ROLE}

app = FastAPI(openapi_url=None)


@app.post("/auth/login")
def log_in(username: Annotated[str, Body(embed=True)]) -> Response:
    """Accepts any store code and PIN."""
    role = ROLES_BY_USERNAME.get(username.strip().lower())
    if role is None:
        message = f"username must be one of {', '.join(ROLES_BY_USERNAME)}"
        return JSONResponse({"code": "invalid_credentials", "message": message}, 401)
    return JSONResponse(RESPONSES_BY_ROLE[role]["POST /auth/login"])


@app.websocket("/events")
async def answer_heartbeats(socket: WebSocket) -> None:
    """Sends no events, because no fixture ever changes."""
    await socket.accept()
    reply_type = "ready"
    async for _ in socket.iter_text():
        await socket.send_json({"type": reply_type})
        reply_type = "pong"


@app.api_route("/{path:path}", methods=["GET", "POST", "PUT", "PATCH", "DELETE"])
def serve_fixture(request: Request) -> Response:
    is_manager = request.headers.get("Authorization") == "Bearer manager"
    for key, body in RESPONSES_BY_ROLE["manager" if is_manager else "employee"].items():
        if _is_match(key, request):
            return _create_response(request, body)
    message = f"No fixture answers {request.method} {request.url.path}"
    return JSONResponse({"code": "not_found", "message": message}, 404)


def _is_match(key: str, request: Request) -> bool:
    method, target = key.split()
    path, _, query = target.partition("?")
    path_pattern, _, _ = compile_path(path)
    return (
        method == request.method
        and path_pattern.match(request.url.path) is not None
        and QueryParams(query).items() <= request.query_params.items()
    )


def _create_response(request: Request, body: object) -> Response:
    if body is None:
        return Response(status_code=204)
    if request.query_params.get("format") == "csv":
        return Response(_format_report_as_csv(body), media_type="text/csv")
    return JSONResponse(body)


def _format_report_as_csv(report: Any) -> str:
    columns = report["columns"]
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow([report["labelTitle"], *(column["title"] for column in columns)])
    for row in report["rows"]:
        writer.writerow([row["label"], *(row["values"].get(column["key"]) for column in columns)])
    return output.getvalue()
