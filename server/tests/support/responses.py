def get_item_values(response, field_name):
    """Return `field_name` of each item of a paged response."""
    return [item[field_name] for item in response.raise_for_status().json()["items"]]


async def read_json(request):
    """Await `request`, require a 2xx status, and return the body, or None if it is empty."""
    response = await request
    assert response.is_success, f"{response.request}: {response.status_code} {response.text}"
    return response.json() if response.content else None
