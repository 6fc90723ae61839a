async def test_login_response_is_not_stored_by_http_caches(salon):
    response = await salon.post_login("dana")

    assert response.headers["cache-control"] == "no-store"


async def test_dashboard_is_not_stored_by_http_caches(employee):
    response = await employee.client.get("/dashboard")

    assert response.headers["cache-control"] == "no-store"
