def get_item_values(response, field_name):
    """Return `field_name` of each item of a paged response."""
    return [item[field_name] for item in response.raise_for_status().json()["items"]]
