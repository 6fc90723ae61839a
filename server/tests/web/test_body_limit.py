CHUNK = b" " * 256 * 1024


class ChunkCounter:
    """Streams a 10 MB body and counts how much of it the server reads."""

    def __init__(self):
        self.read_count = 0

    async def __aiter__(self):
        for _ in range(40):
            self.read_count += 1
            yield CHUNK


async def test_declared_size_over_1_megabyte_is_refused_unread(salon):
    body = ChunkCounter()

    response = await salon.anonymous.post(
        "/auth/login", content=body, headers={"Content-Length": str(40 * len(CHUNK))}
    )

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
    assert body.read_count == 0


async def test_streamed_body_is_refused_once_it_passes_1_megabyte(salon):
    body = ChunkCounter()

    response = await salon.anonymous.post("/auth/login", content=body)

    assert (response.status_code, body.read_count) == (413, 5)
